export const routes = {
  elevation: {
    label: "Elevation profile",
    range: "Lowest {{lowest}} · Highest {{highest}}",
    point: "At {{distance}} · {{elevation}} · {{grade}}%",
    gradeBelow: "Under {{grade}}%",
    gradeFrom: "{{grade}}%+",
  },
  share: {
    image: "Share image",
    preview: "Preview of the image for {{name}}",
  },
} as const;
