import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {Dialog} from '../components/Dialog';
import {Banner} from '../components/Tone';
import {chooseSource, closeImport, confirmImport, previewPasted, useImport} from './importFlow';
import {PreviewStep} from './PreviewStep';
import {SourceStep} from './SourceStep';

const Actions = () => {
  const {t} = useTranslation();
  const {pasted, preview, work} = useImport();
  const isBusy = work !== null;

  if (!preview) {
    return (
      <>
        <Button onClick={closeImport}>{t('cancel')}</Button>
        <Button
          look="primary"
          isBusy={isBusy}
          disabled={pasted.trim() === ''}
          onClick={() => previewPasted(pasted)}>
          {t('import.preview')}
        </Button>
      </>
    );
  }
  if (preview.isDone) {
    return (
      <Button look="primary" autoFocus key="done" onClick={closeImport}>
        {t('done')}
      </Button>
    );
  }
  const count = preview.report.imported;
  return (
    <>
      <Button disabled={isBusy} onClick={chooseSource}>
        {t('back')}
      </Button>
      <Button
        look="primary"
        isBusy={isBusy}
        disabled={count === 0}
        onClick={() => confirmImport(preview)}>
        {t('import.confirm', {count})}
      </Button>
    </>
  );
};

export const ImportDialog = () => {
  const {t} = useTranslation();
  const {isOpen, preview, problem} = useImport();
  if (!isOpen) {
    return null;
  }
  const previewTitle = preview?.isDone
    ? t('import.done', {count: preview.report.imported})
    : t('import.previewTitle', {source: preview?.fileName ?? t('import.pastedRows')});

  return (
    <Dialog
      isWide
      title={preview ? previewTitle : t('import.title')}
      actions={<Actions />}
      onClose={closeImport}>
      {problem && <Banner tone="error">{problem}</Banner>}
      {preview ? <PreviewStep key={String(preview.isDone)} preview={preview} /> : <SourceStep />}
    </Dialog>
  );
};
