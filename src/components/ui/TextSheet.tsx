import {useMutation} from '@tanstack/react-query';
import {type ComponentProps, useState} from 'react';

import {validateTextLength} from '../../utils/validation';
import {FormSheet} from './FormSheet';
import {TextField} from './TextField';

interface TextSheetProps extends Omit<ComponentProps<typeof FormSheet>, 'mutation' | 'onSubmit'> {
  label: string;
  hint?: string;
  maxGraphemes: number;
  initialText?: string;
  isRequired?: boolean;
  /** The sheet closes once this resolves. If it rejects, the sheet shows the error and keeps the text. */
  onSubmit: (text: string) => Promise<void>;
}

/** A sheet that submits one multiline text. `children` are further fields above it. */
export function TextSheet({
  label,
  hint,
  maxGraphemes,
  initialText = '',
  isRequired = false,
  disabled,
  onSubmit,
  children,
  ...sheetProps
}: TextSheetProps) {
  const [text, setText] = useState(initialText);
  const error = validateTextLength(text, maxGraphemes);
  const mutation = useMutation({
    meta: {hasInlineError: true},
    mutationFn: () => onSubmit(text),
    onSuccess: () => sheetProps.onClose(),
  });

  return (
    <FormSheet
      {...sheetProps}
      mutation={mutation}
      disabled={disabled || error !== undefined || (isRequired && text.trim() === '')}
      onSubmit={mutation.mutate}>
      {children}
      <TextField
        label={label}
        hint={hint}
        value={text}
        error={error}
        maxGraphemes={maxGraphemes}
        multiline
        onChangeText={setText}
      />
    </FormSheet>
  );
}
