import { space } from "@finds/core/look/tokens";
import { Fragment, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import type { CSSProperties, ReactNode } from "react";
import { LEAST_CARD_HEIGHT } from "@/components/finds/FindCard";
import type { HitListProps } from "./hitListProps";

const LEAST_ROW_HEIGHT = LEAST_CARD_HEIGHT + space.md;

/**
 * The browser places these rows. A virtual list would measure each answer's rows and draw them
 * again, with a forced layout every time.
 */
export function HitList(props: HitListProps): ReactNode {
  const { hits, search, renderHit, header, footer, onEndReached } = props;
  const list = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);
  const isAtTop = useRef(true);
  const [screenful, setScreenful] = useState(() => Math.ceil(innerHeight / LEAST_ROW_HEIGHT));
  const [scrolledIn, setScrolledIn] = useState<string>();
  // Rows out of sight would triple the work of a keystroke, so they wait for a scroll.
  const drawn = scrolledIn === search ? hits : hits.slice(0, screenful);

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      // It has no height while another screen hides it.
      const height = entry?.contentRect.height;
      if (height) setScreenful(Math.ceil(height / LEAST_ROW_HEIGHT));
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
    <div
      ref={list}
      style={styles.list}
      onScroll={({ currentTarget }) => {
        isAtTop.current = currentTarget.scrollTop <= 0;
        if (!isAtTop.current) setScrolledIn(search);
      }}
    >
      <div style={styles.column}>{header}</div>
      <div style={styles.rows}>
        {drawn.map((hit, place) => (
          // By place, so that a new answer refills the rows rather than making new ones.
          <Fragment key={place}>{renderHit(hit)}</Fragment>
        ))}
      </div>
      <div ref={end} style={{ marginTop: (hits.length - drawn.length) * LEAST_ROW_HEIGHT }} />
      <div style={styles.column}>{footer}</div>
    </div>
  );
}

const column: CSSProperties = { display: "flex", flexDirection: "column" };

const styles = {
  list: {
    flex: 1,
    padding: `0 ${space.lg}px ${space.lg}px`,
    overflow: "hidden auto",
    overflowAnchor: "none",
    // Nothing outside is laid out or painted again when the rows change.
    contain: "strict",
  },
  column,
  rows: { ...column, gap: space.md },
} satisfies Record<string, CSSProperties>;
