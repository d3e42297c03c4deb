interface MinuteSpan {
  startMinute: number;
  endMinute: number;
}

interface ColumnPosition {
  columnIndex: number;
  columnCount: number;
}

/** Puts overlapping spans side by side. Spans in one chain of overlaps share a `columnCount`. */
export function assignColumns<Span extends MinuteSpan>(
  spans: readonly Span[],
): (Span & ColumnPosition)[] {
  const sortedSpans = [...spans].sort(
    (first, second) =>
      first.startMinute - second.startMinute ||
      second.endMinute - first.endMinute,
  );
  const groups: {
    columnEnds: number[];
    members: (Span & { columnIndex: number })[];
  }[] = [];
  for (const span of sortedSpans) {
    const isColumnFree = (endMinute: number) => endMinute <= span.startMinute;
    let group = groups.at(-1);
    if (!group || group.columnEnds.every(isColumnFree)) {
      group = { columnEnds: [], members: [] };
      groups.push(group);
    }
    const freeIndex = group.columnEnds.findIndex(isColumnFree);
    const columnIndex = freeIndex === -1 ? group.columnEnds.length : freeIndex;
    group.columnEnds[columnIndex] = span.endMinute;
    group.members.push({ ...span, columnIndex });
  }
  return groups.flatMap(({ columnEnds, members }) =>
    members.map(member => ({ ...member, columnCount: columnEnds.length })),
  );
}
