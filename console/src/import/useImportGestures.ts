import {useEffect} from 'react';
import {stopEditing, useCursor} from '../table/cursor';
import {previewFile, previewPasted} from './importFlow';

function onPaste(event: ClipboardEvent) {
  const target = event.target as Element;
  const text = event.clipboardData?.getData('text') ?? '';
  const hasSeveralCells = /[\t\n]/.test(text.trim());
  const isForAField = target.closest('dialog, [type=search]') || useCursor.getState().editing?.text;
  if (hasSeveralCells && !isForAField && !event.defaultPrevented) {
    event.preventDefault();
    stopEditing();
    void previewPasted(text);
  }
}

function onDrag(event: DragEvent) {
  if (event.dataTransfer?.types.includes('Files')) {
    event.preventDefault();
    const [file] = event.dataTransfer.files;
    if (file && event.type === 'drop') {
      void previewFile(file);
    }
  }
}

/** Rows pasted, or a file dropped, anywhere on the page go to the import's preview. */
export function useImportGestures() {
  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener('paste', onPaste, controller);
    document.addEventListener('dragover', onDrag, controller);
    document.addEventListener('drop', onDrag, controller);
    return () => controller.abort();
  }, []);
}
