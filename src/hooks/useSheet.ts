import {useState} from 'react';

export interface SheetState {
  isVisible: boolean;
  onClose: () => void;
}

/** Returns the function that opens a sheet, and the props of that sheet. */
export function useSheet(): [() => void, SheetState] {
  const [isVisible, setIsVisible] = useState(false);
  return [() => setIsVisible(true), {isVisible, onClose: () => setIsVisible(false)}];
}

/** For one sheet that serves a whole list. `subject` stays set while the sheet slides out. */
export function useSubjectSheet<Subject>() {
  const [subject, setSubject] = useState<Subject>();
  const [showSheet, sheetState] = useSheet();

  function openSheet(nextSubject: Subject) {
    setSubject(nextSubject);
    showSheet();
  }

  return {subject, openSheet, sheetState};
}
