export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextSelection;
}

const URL_PLACEHOLDER = 'https://';
const BLOCK_PREFIX_PATTERN = /^(#{1,6}|[->]|\d+\.) /;

function splitAtSelection({
  text,
  selection: { start, end },
}: EditorState): [string, string, string] {
  return [text.slice(0, start), text.slice(start, end), text.slice(end)];
}

function buildState(before: string, selected: string, after: string): EditorState {
  return {
    text: before + selected + after,
    selection: { start: before.length, end: before.length + selected.length },
  };
}

/** Wraps the selection in `marker`, or removes the markers that already surround it. */
export function toggleInlineMarker(state: EditorState, marker: string): EditorState {
  const [before, selected, after] = splitAtSelection(state);
  if (before.endsWith(marker) && after.startsWith(marker)) {
    return buildState(before.slice(0, -marker.length), selected, after.slice(marker.length));
  }

  // Markdown ignores a marker that has whitespace on its inner side.
  const content = selected.trim();
  const contentIndex = selected.indexOf(content);
  return buildState(
    before + selected.slice(0, contentIndex) + marker,
    content,
    marker + selected.slice(contentIndex + content.length) + after,
  );
}

/** Gives each selected line the prefix for its index, or removes it when all of them have it. */
export function toggleLinePrefix(
  { text, selection }: EditorState,
  getPrefix: (lineIndex: number) => string,
): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', Math.min(selection.end, text.length));
  const lines = text.slice(start, end).split('\n');
  const hasPrefix = lines.every((line, index) => line.startsWith(getPrefix(index)));
  const changedLines = lines.map(
    (line, index) => (hasPrefix ? '' : getPrefix(index)) + line.replace(BLOCK_PREFIX_PATTERN, ''),
  );
  return buildState(text.slice(0, start) + changedLines.join('\n'), '', text.slice(end));
}

/** Makes the selection, or else `defaultLabel`, a link and puts the caret in its URL. */
export function insertLink(state: EditorState, defaultLabel: string): EditorState {
  const [before, selected, after] = splitAtSelection(state);
  return buildState(`${before}[${selected || defaultLabel}](${URL_PLACEHOLDER}`, '', `)${after}`);
}

/** Inserts `block` after the selection, with a blank line on each side. */
export function insertBlock(state: EditorState, block: string): EditorState {
  const [before, selected, after] = splitAtSelection(state);
  const precedingText = (before + selected).trimEnd();
  const separator = precedingText === '' ? '' : '\n\n';
  return buildState(`${precedingText}${separator}${block}\n\n`, '', after.trimStart());
}
