import { isHiddenFromAccessibility } from "@testing-library/react-native/pure";
import { Platform, StyleSheet } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";

/** Only these components translate `aria-*` props for the native side. */
const ARIA_COMPONENTS = ["View", "Text", "TextInput", "Image"];
const NATIVE_CONTROLS = [
  "TextInput",
  "RCTSwitch",
  "AndroidSwitch",
  "RNCSlider",
];
const CONTROL_ROLES = [
  "adjustable",
  "button",
  "checkbox",
  "radio",
  "slider",
  "switch",
  "tab",
];

function hasSpokenText(element: ReactTestInstance | string): boolean {
  return typeof element === "string"
    ? element.trim() !== ""
    : !element.props["aria-hidden"] && element.children.some(hasSpokenText);
}

function hasDirectText({ children }: ReactTestInstance): boolean {
  return children.some((child) =>
    typeof child === "string"
      ? true
      : typeof child.type !== "string" && hasDirectText(child),
  );
}

/** Faults that a browser tolerates, and that crash a phone or silence its screen reader. */
const RULES: Record<string, (view: ReactTestInstance) => unknown> = {
  "has a string outside Text": (view) =>
    String(view.type) !== "Text" && hasDirectText(view),
  "has a number that is not finite": ({ props }) =>
    /NaN|Infinity/.test(props.d) ||
    Object.values({ ...props, ...StyleSheet.flatten(props.style) }).some(
      (value) => Number.isNaN(value) || value === "NaN%",
    ),
  "has an aria value that is not an integer": ({ props }) =>
    ["aria-valuemin", "aria-valuemax", "aria-valuenow"].some(
      (name) => !Number.isInteger(props[name] ?? 0),
    ),
  "ignores aria-label": (view) =>
    !ARIA_COMPONENTS.includes(String(view.type)) &&
    view.props["aria-label"] &&
    !view.props.accessibilityLabel &&
    !isHiddenFromAccessibility(view),
  "has a role that iOS ignores": ({ type, props }) =>
    Platform.OS === "ios" &&
    String(type) === "View" &&
    ["slider", "tab"].includes(props.role),
  "is a control without a name": (view) =>
    (NATIVE_CONTROLS.includes(String(view.type)) ||
      CONTROL_ROLES.includes(
        view.props.role ?? view.props.accessibilityRole,
      )) &&
    !view.props["aria-label"] &&
    !view.props.accessibilityLabel &&
    !hasSpokenText(view) &&
    !isHiddenFromAccessibility(view),
};

export function listViewFaults(views: ReactTestInstance[]): string[] {
  return views.flatMap((view) =>
    Object.entries(RULES)
      .filter(([, isViolated]) => isViolated(view))
      .map(
        ([fault]) =>
          `${String(view.type)} "${view.props["aria-label"] ?? view.props.role ?? ""}" ${fault}`,
      ),
  );
}
