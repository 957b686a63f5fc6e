.map {
  width: 100%;
  isolation: isolate;
}

.map.dark .leaflet-container {
  filter: invert(0.9) hue-rotate(180deg);
}

/* The pin keeps its colour. */
.map.dark .leaflet-tooltip-pane path {
  filter: invert(1) hue-rotate(180deg);
}

.map .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}

.map .town {
  border-radius: 50%;
  background: currentcolor;
  color: black;
  opacity: 0.7;
}

.map .town span {
  position: absolute;
  top: 9px;
  left: 3px;
  transform: translateX(-50%);
  white-space: nowrap;
}
