// Line icons on a 24-point grid.
const ICON_PATHS = {
  calendar: 'M4 6h16v14H4zM4 10h16M8 3v4M16 3v4',
  clock: 'M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0zM12 7v5l3 2',
  globe:
    'M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0zM3 12h18M12 3c5 5 5 13 0 18-5-5-5-13 0-18z',
  person: 'M16 8a4 4 0 1 1-8 0 4 4 0 0 1 8 0zM5 20c0-6 14-6 14 0',
  place:
    'M12 21s7-6 7-11a7 7 0 0 0-14 0c0 5 7 11 7 11zM14 10a2 2 0 1 1-4 0 2 2 0 0 1 4 0z',
  previous: 'm14 6-6 6 6 6',
  next: 'm10 6 6 6-6 6',
};

type PageIconName = keyof typeof ICON_PATHS;

export function PageIcon({ name }: { name: PageIconName }) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}

/** One line for each entry of `facts` that has text. */
export function FactList({
  facts,
}: {
  facts: { icon: PageIconName; text: string | undefined }[];
}) {
  return (
    <ul className="facts">
      {facts
        .filter(fact => fact.text)
        .map(({ icon, text }) => (
          <li key={icon}>
            <PageIcon name={icon} />
            {text}
          </li>
        ))}
    </ul>
  );
}
