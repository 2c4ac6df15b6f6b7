import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';

import type { Exercise } from '@/domain/content/exercise';
import { parsePicture, type Icon } from '@/domain/content/picture';
import type { ReportError } from '../content-error';

const MAX_ROW_COUNT = 2;
const MAX_ROW_LENGTH = 4;

export function findIcon(name: string): Icon | undefined {
  const icon = iconSet.icons[iconSet.aliases?.[name]?.parent ?? name];
  return icon && { id: name, body: icon.body };
}

export function listIconNames(picture: string): string[] {
  return parsePicture(picture)
    .flat()
    .flatMap((element) => (element.kind === 'icon' ? [element.name] : []));
}

export function checkPicture(picture: string, report: ReportError): void {
  const rows = parsePicture(picture);
  if (rows.length > MAX_ROW_COUNT || rows.some((row) => row.length === 0 || row.length > MAX_ROW_LENGTH)) {
    report(`picture "${picture}" must have at most ${MAX_ROW_COUNT} rows of 1 to ${MAX_ROW_LENGTH} elements`);
  }
  for (const name of listIconNames(picture).filter((iconName) => !findIcon(iconName))) {
    report(`picture "${picture}" has the unknown icon "${name}"`);
  }
}

export function listPictures(exercise: Exercise): string[] {
  switch (exercise.interaction) {
    case 'composition':
      return exercise.prompt.pictures;
    case 'choice':
      return exercise.prompt.questions
        .flatMap(({ options }) => options)
        .flatMap((option) => ('picture' in option ? [option.picture] : []));
    case 'matching':
      return exercise.prompt.options.flatMap((option) => ('picture' in option ? [option.picture] : []));
    default:
      return [];
  }
}
