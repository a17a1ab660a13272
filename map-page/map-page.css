@import "leaflet/dist/leaflet.css";

/* main.ts sets a variable for each map colour and each inset. */

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: -apple-system, Roboto, "Segoe UI", system-ui, sans-serif;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

#map {
  z-index: 0;
  background:
    linear-gradient(var(--blankGrid) 1px, transparent 0) 0 0 / 32px 32px,
    linear-gradient(90deg, var(--blankGrid) 1px, transparent 0) 0 0 / 32px 32px
      var(--blank);
}

#credit {
  position: absolute;
  bottom: calc(var(--inset-bottom, 0px) + 4px);
  left: calc(var(--inset-left, 0px) + 8px);
  padding: 2px 6px;
  border: 0;
  border-radius: 6px;
  background: var(--surface);
  color: var(--mutedText);
  font: inherit;
  font-size: 10px;
  opacity: 0.9;
  cursor: pointer;
}

#credit:empty,
.label:empty {
  display: none;
}

.line-casing {
  stroke: var(--lineCasing);
}

.leaflet-marker-icon.marker {
  display: flex;
  align-items: center;
  justify-content: center;
  font-variant-numeric: tabular-nums;
}

.arrow {
  width: 5px;
  height: 5.5px;
  background: var(--lineCasing);
  clip-path: polygon(50% 0, 100% 55%, 100% 100%, 50% 45%, 0 100%, 0 55%);
}

.distance-marker {
  min-width: 12px;
  padding: 0 2px;
  border: 2px solid var(--color);
  border-radius: 6px;
  background: var(--surface);
  color: var(--text);
  font-size: 11px;
  font-weight: 800;
  line-height: 15px;
  text-align: center;
}

.symbol {
  position: relative;
  width: var(--size, 16px);
  height: var(--size, 16px);
  border: 2.5px solid var(--markerOutline);
  border-radius: 50%;
  background: var(--color, var(--accent)) padding-box;
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
  color: var(--lineCasing);
  font-size: 13px;
  font-weight: 800;
  line-height: var(--size);
  text-align: center;
}

.label {
  position: absolute;
  bottom: 40px;
  left: 50%;
  max-width: 160px;
  padding: 3px 9px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
  color: var(--text);
  font-size: 12px;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
}

[data-kind="position"] {
  --color: var(--positionDot);
  --size: 15px;
}

[data-kind="position"]::before,
[data-kind="athlete"]::before {
  content: "";
  position: absolute;
  inset: 0;
  border-radius: 50%;
  background: var(--color, var(--accent));
  opacity: 0.18;
}

[data-kind="position"].has-heading::before {
  inset: -20px;
  background: radial-gradient(closest-side, var(--color) 20%, transparent);
  clip-path: polygon(50% 56%, 22% 0, 78% 0);
  opacity: 0.8;
  transform: rotate(var(--heading));
}

[data-kind="start"],
[data-kind="finish"],
[data-kind="landmark"],
[data-kind="athlete"],
[data-kind="option"] {
  --size: 21px;
}

[data-kind="start"] .symbol::after,
[data-kind="landmark"] .symbol::after {
  content: "";
  position: absolute;
  inset: 4px;
  background: var(--onAccent);
  clip-path: polygon(24% 10%, 92% 50%, 24% 90%);
}

[data-kind="landmark"] {
  --color: var(--text);
}

[data-kind="landmark"] .symbol::after {
  clip-path: polygon(
    50% 0,
    63% 33%,
    98% 35%,
    71% 58%,
    80% 93%,
    50% 73%,
    20% 93%,
    29% 58%,
    2% 35%,
    37% 33%
  );
}

[data-kind="finish"] .symbol {
  background: repeating-conic-gradient(var(--text) 0 25%, var(--surface) 0 50%)
    0 0 / 50% 50% padding-box;
}

[data-kind="snapPoint"] {
  --size: 24px;
}

.marker.is-selected {
  --size: 27px;
}

.marker.has-error {
  --color: var(--error);
}

.marker.is-stale {
  --color: var(--staleMarker);
}
