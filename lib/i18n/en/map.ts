export const map = { credit: "© OpenStreetMap" };
