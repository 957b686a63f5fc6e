import { space, TOUCH_TARGET } from "@finds/core/look/tokens";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import type { CSSProperties, ReactNode } from "react";
import { LEAST_CARD_HEIGHT } from "@/components/finds/FindCard";
import type { HitListProps } from "./hitListProps";

const LEAST_ROW_HEIGHT = LEAST_CARD_HEIGHT + space.md;

/** The header is at least as tall as its sort button. */
const rowsToFill = (height: number): number =>
  Math.ceil((height - TOUCH_TARGET) / LEAST_ROW_HEIGHT);

/**
 * The browser places these rows. A virtual list would measure each answer's rows and draw them
 * again, with a forced layout every time.
 */
export function HitList(props: HitListProps): ReactNode {
  const { hits, search, renderHit, header, footer, onEndReached } = props;
  const list = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);
  const isAtTop = useRef(true);
  const [screenful, setScreenful] = useState(() => rowsToFill(innerHeight));
  const [browsedIn, setBrowsedIn] = useState<string>();
  // Rows out of sight would triple the work of a keystroke, so they wait for a scroll or Tab.
  const drawn = browsedIn === search ? hits : hits.slice(0, screenful);

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      // It has no height while another screen hides it.
      const height = entry?.borderBoxSize[0]?.blockSize;
      if (height) setScreenful(rowsToFill(height));
    });
    if (list.current) observer.observe(list.current);
    return () => observer.disconnect();
  }, []);

  useLayoutEffect(() => {
    // Scrolling forces a layout, also when there is nowhere to go.
    if (isAtTop.current) return;
    list.current?.scrollTo({ top: 0 });
  }, [search]);

  // Observing afresh reports at once, in case the end is still near after the hits have changed.
  const loadMore = useEffectEvent(onEndReached);
  const isAllDrawn = drawn.length === hits.length;
  useEffect(() => {
    if (!isAllDrawn || !end.current) return undefined;
    const observer = new IntersectionObserver(
      (entries) => entries.some(({ isIntersecting }) => isIntersecting) && loadMore(),
      { root: list.current, rootMargin: "0px 0px 100% 0px" },
    );
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [hits, isAllDrawn]);

  return (
    <div style={styles.room}>
      <div
        ref={list}
        style={styles.list}
        onFocus={() => setBrowsedIn(search)}
        onScroll={({ currentTarget }) => {
          isAtTop.current = currentTarget.scrollTop <= 0;
          if (!isAtTop.current) setBrowsedIn(search);
        }}
      >
        <div style={styles.column}>{header}</div>
        {drawn.map((hit, place) => (
          // By place, so that a new answer refills the rows rather than making new ones.
          <div key={place} style={place > 0 ? styles.laterRow : undefined}>
            {renderHit(hit)}
          </div>
        ))}
        <div ref={end} style={{ marginTop: (hits.length - drawn.length) * LEAST_ROW_HEIGHT }} />
        <div style={styles.column}>{footer}</div>
      </div>
    </div>
  );
}

const styles = {
  room: { flex: 1, position: "relative" },
  // Contained and out of the flow, so that nothing around it is laid out again with the rows.
  list: {
    position: "absolute",
    width: "100%",
    height: "100%",
    boxSizing: "border-box",
    contain: "strict",
    padding: `0 ${space.lg}px ${space.lg}px`,
    overflow: "hidden auto",
    overflowAnchor: "none",
  },
  column: { display: "flex", flexDirection: "column" },
  laterRow: { marginTop: space.md },
} satisfies Record<string, CSSProperties>;
