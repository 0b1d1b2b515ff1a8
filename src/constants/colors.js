export const LOCATION_COLORS = [
  "#1864AB",
  "#087F5B",
  "#5F3DC4",
  "#A61E4D",
  "#9C4A0A",
  "#0B7285",
  "#343A40",
  "#FFD43B",
];

/** A bright line and its pale fill, for pills and tiles. */
export const HUES = {
  blue: { line: "#4DABF7", fill: "#D0EBFF", strong: "#A5D8FF", ink: "#1864AB" },
  yellow: { line: "#FCC419", fill: "#FFF3BF", strong: "#FFE066", ink: "#7A5200" },
  orange: { line: "#FF922B", fill: "#FFE8CC", strong: "#FFC078", ink: "#9C4A0A" },
  green: { line: "#51CF66", fill: "#D3F9D8", strong: "#8CE99A", ink: "#1E6B2E" },
  cyan: { line: "#22B8CF", fill: "#C5F6FA", strong: "#99E9F2", ink: "#0A6473" },
  pink: { line: "#F06595", fill: "#FFDEEB", strong: "#FCC2D7", ink: "#A61E4D" },
  violet: { line: "#845EF7", fill: "#E5DBFF", strong: "#D0BFFF", ink: "#5F3DC4" },
  lime: { line: "#94D82D", fill: "#E9FAC8", strong: "#C0EB75", ink: "#446B08" },
};

export const ALLERGEN_HUE = { line: "#FF8787", fill: "#FFE3E6", strong: "#FFA8A8", ink: "#7A1C1C" };

// The day-dot colours of US kitchens, from Sunday.
export const WEEKDAY_COLORS = [
  "#212529",
  "#1864AB",
  "#FFD43B",
  "#C92A2A",
  "#7B4A21",
  "#237A35",
  "#FF922B",
];
