import clsx from "clsx";
import { type KeyboardEvent, type ReactElement, useDeferredValue, useId, useState } from "react";

interface TabsProps {
  label: string;
  tabs: { title: string; panel: ReactElement }[];
}

export function Tabs({ label, tabs }: TabsProps): ReactElement {
  const id = useId();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // The tab highlights at once, and its panel mounts in a later frame.
  const panelIndex = useDeferredValue(selectedIndex);

  function selectWithKeyboard(event: KeyboardEvent): void {
    const indexByKey: Record<string, number> = {
      ArrowLeft: (selectedIndex + tabs.length - 1) % tabs.length,
      ArrowRight: (selectedIndex + 1) % tabs.length,
      Home: 0,
      End: tabs.length - 1,
    };
    const index = indexByKey[event.key];
    if (index === undefined) return;
    event.preventDefault();
    setSelectedIndex(index);
    document.getElementById(`${id}-${index}`)?.focus();
  }

  return (
    <>
      <div
        role="tablist"
        aria-label={label}
        className="relative mb-2 flex rounded-full bg-surface p-1"
      >
        {tabs.map(({ title }, index) => (
          <button
            key={index}
            id={`${id}-${index}`}
            type="button"
            role="tab"
            aria-selected={index === selectedIndex}
            aria-controls={`${id}-panel`}
            tabIndex={index === selectedIndex ? 0 : -1}
            onClick={() => setSelectedIndex(index)}
            onKeyDown={selectWithKeyboard}
            className={clsx(
              "pressable min-h-target flex-1 rounded-full text-detail font-bold",
              index === selectedIndex ? "bg-text text-background" : "text-muted",
            )}
          >
            {title}
          </button>
        ))}
      </div>
      <div id={`${id}-panel`} role="tabpanel" aria-labelledby={`${id}-${panelIndex}`}>
        {tabs[panelIndex]?.panel}
      </div>
    </>
  );
}
