import clsx from "clsx";
import { type KeyboardEvent, type ReactElement, useRef } from "react";
import { IoCloseCircle, IoSearch } from "react-icons/io5";

const maxTermLength = 100;

interface SearchFieldProps {
  value: string;
  isSearching: boolean;
  onChange: (value: string) => void;
  onClose: () => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { value, isSearching, onChange, onClose } = props;
  const inputRef = useRef<HTMLInputElement>(null);

  function clearInput(): void {
    onChange("");
    inputRef.current?.focus();
  }

  function handleKeyDown({ key, nativeEvent }: KeyboardEvent): void {
    if (nativeEvent.isComposing) return;
    if (key === "Escape") onClose();
    // A touch keyboard covers the results until the field loses the focus.
    if (key === "Enter" && matchMedia("(pointer: coarse)").matches) inputRef.current?.blur();
  }

  return (
    <div
      role="search"
      onKeyDown={handleKeyDown}
      className="sticky top-0 z-10 -mx-gutter flex items-center bg-background pb-3 pl-gutter pr-2 pt-4 desktop:static desktop:mx-0 desktop:bg-transparent desktop:px-0 desktop:pt-0"
    >
      <div className="relative flex min-w-0 flex-1 items-center">
        <IoSearch
          aria-hidden
          className={clsx(
            "pointer-events-none absolute left-4 size-5",
            isSearching && "animate-pulse text-primary",
          )}
        />
        <input
          ref={inputRef}
          type="search"
          aria-label="Search songs"
          placeholder="Song or artist"
          value={value}
          maxLength={maxTermLength}
          dir="auto"
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="search"
          onChange={(event) => onChange(event.target.value)}
          className="h-[3.25rem] w-full appearance-none rounded-input border-2 border-text/15 bg-surface px-11 !outline-none placeholder:text-muted focus:border-primary [&::-webkit-search-cancel-button]:hidden"
        />
        {value && (
          <button
            type="button"
            aria-label="Clear search"
            onClick={clearInput}
            className="pressable absolute right-1 flex size-target items-center justify-center rounded-full text-muted"
          >
            <IoCloseCircle aria-hidden className="size-5" />
          </button>
        )}
      </div>
      <button
        type="button"
        onClick={onClose}
        className="pressable min-h-target rounded-full px-3 font-bold text-primary desktop:text-text"
      >
        Done
      </button>
    </div>
  );
}
