import type { PartialWord } from '@/domain/content/exercise';
import type { ReportError } from '../content-error';
import { loadHanziLibrary } from '../text/dictionary';
import { joinSegmentText, formatPinyin } from '../text/segment';
import { parseBracketedCharacter } from './bracketed-character';
import { segmentText, type ExerciseContext } from './exercise-context';
import { listRemainingStrokes, readStrokeData } from './strokes';

/** Spellings of components in the decomposition data, mapped to the form that sources use. */
const COMPONENT_FORMS: Record<string, string> = {
  '⻊': '足',
  '𧾷': '足',
  '⺮': '竹',
  '𥫗': '竹',
  '⺼': '月',
  '⻖': '阝',
  '⻏': '阝',
  '⺙': '攵',
  '⺩': '王',
  '⻌': '辶',
  牜: '牛',
};
/** These come first in a decomposition, but are not written first. */
const ENCLOSING_COMPONENTS = '辶廴囗';

export function compilePartialWord(
  source: { word: string; component: string; strokes?: number[] },
  context: ExerciseContext,
): PartialWord {
  const { source: wordSource, character, offset } = parseBracketedCharacter(source.word, context.report);
  const segments = segmentText(context, wordSource);
  const strokeData = readStrokeData(character);
  const strokePaths = listRemainingStrokes(character, source.strokes);

  if (strokePaths.length === 0 || strokePaths.length === strokeData?.strokes.length) {
    context.report(`${source.word}: no component can be removed; list its stroke indexes, from 0, in "strokes"`);
  } else if (!source.strokes) {
    checkRadical(character, source.component, strokeData?.radStrokes ?? [], context.report);
  }
  return {
    hanzi: joinSegmentText(segments),
    pinyin: segments.map(formatPinyin).join(' '),
    characterIndex: offset,
    strokePaths,
  };
}

function checkRadical(character: string, component: string, radicalStrokes: number[], report: ReportError): void {
  const normalizeForm = (form: string) => COMPONENT_FORMS[form] ?? form;
  const listComponents = (depth: 1 | 2) => loadHanziLibrary().decompose(character, depth).components.map(normalizeForm);
  const form = normalizeForm(component);
  const strokeCount = readStrokeData(form)?.strokes.length ?? radicalStrokes.length;
  const isComponent = [...listComponents(1), ...listComponents(2)].includes(form);
  const hasRadicalPosition =
    ENCLOSING_COMPONENTS.includes(form) ||
    !listComponents(1).includes(form) ||
    (listComponents(1)[0] === form) === radicalStrokes.includes(0);
  if (!isComponent || !hasRadicalPosition || strokeCount !== radicalStrokes.length) {
    report(
      `${component} is not the radical of ${character} (strokes ${radicalStrokes.join(', ')}); list the stroke indexes of ${component}, from 0, in "strokes"`,
    );
  }
}
