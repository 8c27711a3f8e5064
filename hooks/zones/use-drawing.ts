import type { Polygon } from 'geojson';
import { useState } from 'react';
import { type Drawing, drawingOf } from '@/domain/zones/drawing';

export interface DrawingBoard {
  drawing: Drawing;
  canUndo: boolean;
  /** A step that can be undone. */
  draw(step: (drawing: Drawing) => Drawing): void;
  /** A change that is no step of its own, such as choosing a tool. */
  adjust(change: (drawing: Drawing) => Drawing): void;
  undo(): void;
}

export function useDrawing(start?: Polygon): DrawingBoard {
  const [{ drawing, past }, setState] = useState(() => ({
    drawing: drawingOf(start),
    past: [] as Drawing[],
  }));
  return {
    drawing,
    canUndo: past.length > 0,
    draw: (step) => setState((old) => ({ drawing: step(old.drawing), past: [...old.past, old.drawing] })),
    adjust: (change) => setState((old) => ({ ...old, drawing: change(old.drawing) })),
    undo: () => setState((old) => ({ drawing: old.past.at(-1) ?? old.drawing, past: old.past.slice(0, -1) })),
  };
}
