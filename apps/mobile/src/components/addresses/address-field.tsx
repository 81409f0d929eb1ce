import { keepPreviousData } from "@tanstack/react-query";
import { addressEndpoints } from "@traslia/shared/contract/addresses";
import { useRef, useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { TextInputKeyPressEvent } from "react-native";
import { useApiQuery } from "@/services/api/queries";
import type { FieldProps } from "../form/field-frame";
import { FormInput } from "../form/form-input";
import { Column } from "../ui";
import { SuggestionList } from "./suggestion-list";

/** Lets the press that caused a blur end before the list closes and the form moves. */
const CLOSE_DELAY_MS = 250;
const INDEX_STEP_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Free text with suggestions. */
export function AddressField<Values extends FieldValues>({ control, name, ...props }: FieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? "";
  const [isOpen, setOpen] = useState(false);
  const [activeIndex, setActiveIndex] = useState(-1);
  const closeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { data = [] } = useApiQuery(
    addressEndpoints.listSuggestions,
    { query: { search: text.trim() } },
    { enabled: isOpen, placeholderData: keepPreviousData },
  );
  const suggestions = isOpen ? data.filter(({ address }) => address !== text) : [];
  const activeSuggestion = suggestions[activeIndex];
  const cancelClose = (): void => clearTimeout(closeTimerRef.current);

  function changeText(nextText: string, isTyped = false): void {
    onChange(nextText);
    setOpen(isTyped);
    setActiveIndex(-1);
  }

  function moveActiveIndex(event: TextInputKeyPressEvent): void {
    const step = INDEX_STEP_BY_KEY[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    setOpen(true);
    setActiveIndex(Math.max(-1, Math.min(activeIndex + step, suggestions.length - 1)));
  }

  return (
    <Column gap="xs">
      <FormInput
        {...props}
        {...(activeSuggestion && { onSubmitEditing: () => changeText(activeSuggestion.address), blurOnSubmit: false })}
        ref={ref}
        value={text}
        autoComplete="off"
        error={fieldState.error?.message}
        onChangeText={(nextText) => changeText(nextText, true)}
        onKeyPress={moveActiveIndex}
        onFocus={() => {
          cancelClose();
          setOpen(text === "" && !fieldState.invalid);
        }}
        onBlur={() => {
          onBlur();
          closeTimerRef.current = setTimeout(() => setOpen(false), CLOSE_DELAY_MS);
        }}
      />
      {suggestions.length > 0 && (
        <SuggestionList
          suggestions={suggestions}
          activeIndex={activeIndex}
          onPressIn={cancelClose}
          onSelect={changeText}
        />
      )}
    </Column>
  );
}
