import { expect, test } from "bun:test";
import { deviceGazetteer } from "./deviceTowns";
import { townLabels, townNear } from "./townLabels";

const gazetteer = await deviceGazetteer();

test("a map names its largest towns first, and none outside it", () => {
  const names = townLabels(gazetteer, { lat: 39.8, lng: -8.5, latSpan: 4, lngSpan: 3 }).map(
    ({ name }) => name,
  );
  expect(names.slice(0, 2)).toEqual(["Lisbon", "Porto"]);
  expect(names).not.toContain("Madrid");
  expect(names).not.toContain("Amadora");
});

test("a map across the date line places towns on its own side", () => {
  const [suva] = townLabels(gazetteer, { lat: -17.5, lng: -179.9, latSpan: 3, lngSpan: 4 });
  expect(suva?.lng).toBeCloseTo(-181.5, 0);
});

test("a position is named by its town, and by none at sea", () => {
  expect(townNear(gazetteer, { lat: 38.7118, lng: -9.13 })).toBe("Lisbon");
  expect(townNear(gazetteer, { lat: 30, lng: -40 })).toBeNull();
});
