import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { findStepTimes, splitSteps } from "../steps.js";

const timesIn = (step) => findStepTimes(step).filter(({ seconds }) => seconds);

test("typed numbering goes, and amounts that open a step stay", () => {
  assert.deepEqual(splitSteps("1. Mix\r\n\n2) Rest\n• Bake\nPaso 4: Servir"), [
    "Mix",
    "Rest",
    "Bake",
    "Servir",
  ]);
  const kept = ["1.5 qt goes in first", "2 - 3 minutes a side", "-18°C or colder", "2:1 syrup"];
  assert.deepEqual(splitSteps(kept.join("\n")), kept);
});

test("times are found in English and Spanish, and a range gives its lower end", () => {
  const times = {
    "4 minutes": 240,
    "10-12 min": 600,
    "1 hour 30 minutes": 5400,
    "1½ hours": 5400,
    "1-1/2 hours": 5400,
    "45 minutes to 1 hour": 2700,
    "half an hour": 1800,
    "30 sec": 30,
    "media hora": 1800,
    "una hora y media": 5400,
    "entre 5 y 7 minutos": 300,
    "1,5 horas": 5400,
  };
  for (const [text, seconds] of Object.entries(times)) {
    assert.deepEqual(timesIn(`Bake at 350 - ${text}, then cool.`), [{ text, seconds }]);
  }
});

test("temperatures, lengths and look-alikes are not times", () => {
  assert.deepEqual(
    timesIn("At 350 F, cut 2 mint leaves and 3 minced shallots 5 mm thick; add a second layer."),
    [],
  );
});

test("segments always join back to the step", () => {
  const pieces = fc.oneof(
    fc.constantFrom("1", "30", "½", "/", "-", " ", "\u00a0", " to ", "min", " hour ", "y media"),
    fc.string({ unit: "binary", maxLength: 2 }),
  );
  const property = fc.property(fc.array(pieces, { size: "medium" }), (parts) => {
    const segments = findStepTimes(parts.join(""));
    assert.equal(segments.map(({ text }) => text).join(""), parts.join(""));
    assert.ok(segments.every(({ seconds = 1 }) => Number.isInteger(seconds) && seconds > 0));
  });
  fc.assert(property, { seed: 9, numRuns: 1000 });
});
