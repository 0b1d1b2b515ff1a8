const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
// WCAG's contrast ratio is the same against black and white at this luminance: 4.58.
const EVEN_LUMINANCE = 0.179;

function luminanceOf(hex) {
  return CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const level = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** Whether black text reads better than white on a `#rrggbb` colour. */
export function isPale(hex) {
  return luminanceOf(hex) > EVEN_LUMINANCE;
}
