import { escape, sum } from 'es-toolkit';

import { parsePicture, type PictureElement } from '@/domain/content/picture';
import { findIcon } from './compile/pictures';

export type Cell = { label: string; isAnswer?: boolean } & ({ picture: string } | { strokePaths: string[] });
type Row = { title: string; cells: Cell[] };

const CELL_SIZE = 150;
const CELL_PITCH = 190;
const ROW_HEIGHT = 225;
const MAX_ICON_SIZE = 90;
const COLUMN_COUNT = 6;
const LABEL_LINE_LENGTH = 14;

function drawText(text: string, x: number, y: number, size: number, anchor = 'start'): string {
  return `<text x="${x}" y="${y}" font-size="${size}" text-anchor="${anchor}">${escape(text)}</text>`;
}

function drawElement(element: PictureElement, x: number, y: number, size: number): string {
  if (element.kind === 'label') {
    return drawText(element.text, x + size / 2, y + size * 0.62, size * 0.36, 'middle');
  }
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}" viewBox="0 0 32 32">${findIcon(element.name)?.body ?? ''}</svg>`;
}

function drawPicture(picture: string): string {
  const rows = parsePicture(picture);
  const size = Math.min(MAX_ICON_SIZE, (CELL_SIZE - 10) / Math.max(rows.length, ...rows.map((row) => row.length)));
  const getOffset = (index: number, count: number) => (CELL_SIZE - count * size) / 2 + index * size;
  return rows
    .flatMap((row, rowIndex) =>
      row.map((element, index) =>
        drawElement(element, getOffset(index, row.length), getOffset(rowIndex, rows.length), size),
      ),
    )
    .join('');
}

function drawStrokes(strokePaths: string[]): string {
  const paths = strokePaths.map((strokePath) => `<path d="${strokePath}"/>`).join('');
  return `<g transform="scale(${CELL_SIZE / 1024}) translate(0 900) scale(1 -1)">${paths}</g>`;
}

function drawCell(cell: Cell): string {
  return [
    `<rect width="${CELL_SIZE}" height="${CELL_SIZE}" rx="12" fill="white" stroke="${cell.isAnswer ? 'green' : 'silver'}" stroke-width="3"/>`,
    'picture' in cell ? drawPicture(cell.picture) : drawStrokes(cell.strokePaths),
    drawText(cell.label.slice(0, LABEL_LINE_LENGTH), 0, CELL_SIZE + 18, 13),
    drawText(cell.label.slice(LABEL_LINE_LENGTH, LABEL_LINE_LENGTH * 2), 0, CELL_SIZE + 35, 13),
  ].join('');
}

/** Draws the exercises left to right, starting a new line where the next one does not fit. */
export function drawContactSheet(rows: Row[]): string {
  const lines: Row[][] = [];
  for (const row of rows) {
    const line = lines.at(-1);
    if (line && sum([...line, row].map(({ cells }) => cells.length)) <= COLUMN_COUNT) {
      line.push(row);
    } else {
      lines.push([row]);
    }
  }
  const groups = lines.flatMap((line, lineIndex) =>
    line.map(({ title, cells }, index) => {
      const x = 10 + CELL_PITCH * sum(line.slice(0, index).map((row) => row.cells.length));
      const drawnCells = cells.map(
        (cell, column) => `<g transform="translate(${column * CELL_PITCH} 26)">${drawCell(cell)}</g>`,
      );
      return `<g transform="translate(${x} ${lineIndex * ROW_HEIGHT})">${drawText(title, 0, 19, 14)}${drawnCells.join('')}</g>`;
    }),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT * CELL_PITCH}" height="${lines.length * ROW_HEIGHT}">${groups.join('')}</svg>`;
}
