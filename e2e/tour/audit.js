import { AxeBuilder } from "@axe-core/playwright";

/** Runs in the page, and lists what is wrong with the layout in front. */
function measure({ leastTarget, leastFont, allowsEllipsis }) {
  const faults = [];
  document.getAnimations().forEach((animation) => animation.cancel());
  const ignored = "[aria-hidden=true], [data-testid=dev-handle], svg";
  const controls =
    "input, textarea, :is([role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch])";
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      element.dataset.testid === "pager" ||
      scrollsSideways(element.parentElement));

  for (const element of document.querySelectorAll("#root *")) {
    if (element.closest(ignored) || !element.checkVisibility({ visibilityProperty: true }))
      continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const isCut =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 8;

    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
      faults.push(`Off the side: ${name}`);
    if (element.matches(controls) && Math.min(width, height) < leastTarget - 0.5)
      faults.push(`Small target: ${name}, ${width} by ${height}`);
    if (hasText && parseFloat(getComputedStyle(element).fontSize) < leastFont)
      faults.push(`Small text: ${name}`);
    if (hasText && isCut && !allowsEllipsis) faults.push(`Clipped: ${name}`);
  }
  return faults;
}

export async function findFaults(page, rules) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ["violations"] })
    .exclude("[inert]")
    .analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...(await page.evaluate(measure, rules)),
  ];
}
