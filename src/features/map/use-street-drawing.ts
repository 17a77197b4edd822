import { useEffect, useRef, useState } from 'react';

import type { StreetMap } from '@/features/regions/street-map';
import { useStreetMap } from '@/features/regions/use-regions';

import { drawStreets, type StreetDrawing } from './street-drawing';
import { cornersOf, isInView, type Viewport } from './viewport';

/** A drawing reaches this far past each edge, and is moved with the view until that is used up. */
const MARGIN_PX = 64;
/** Lines and names are drawn anew before they are stretched further. */
const MAX_STRETCH = 1.1;

type Drawn = { map: StreetMap; viewport: Viewport; drawing: StreetDrawing | null };

function serves(drawn: Viewport, view: Viewport): boolean {
  return (
    drawn.bearingDeg === view.bearingDeg &&
    Math.max(view.scale / drawn.scale, drawn.scale / view.scale) < MAX_STRETCH &&
    cornersOf(view).every((corner) => isInView(drawn, corner, MARGIN_PX / 4))
  );
}

/**
 * The streets of a view that is at or near this one, as drawing takes a moment. Null where there
 * are none, and undefined until that is known.
 */
export function useStreetDrawing(view: Viewport): StreetDrawing | null | undefined {
  const map = useStreetMap();
  const [drawn, setDrawn] = useState<Drawn | null>(null);
  const busy = useRef(false);

  // One drawing at a time. Each one's end runs this again, for the view of that moment.
  useEffect(() => {
    if (map.isEmpty || busy.current || (drawn?.map === map && serves(drawn.viewport, view))) return;
    const viewport = {
      ...view,
      width: view.width + 2 * MARGIN_PX,
      height: view.height + 2 * MARGIN_PX,
    };
    // Beyond the whole world's edge, no drawing serves.
    if (drawn?.map === map && JSON.stringify(drawn.viewport) === JSON.stringify(viewport)) return;
    busy.current = true;
    void drawStreets(map, viewport).then((drawing) => {
      busy.current = false;
      setDrawn({ map, viewport, drawing });
    });
  }, [map, view, drawn]);

  return map.isEmpty ? null : drawn?.drawing;
}
