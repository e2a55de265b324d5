import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';

/** Asks before unsaved changes are lost to the back button, a swipe or Android's back. */
export function useLeaveGuard(hasChanges: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const finished = useRef(false);
  const stay = () => setHeld(null);

  usePreventRemove(hasChanges, ({data: {action}}) =>
    finished.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    /** Runs the step that leaves the screen, without asking, and once however often it is tapped. */
    finish(leave: () => void) {
      if (!finished.current) {
        finished.current = true;
        leave();
      }
    },
    discardDialog: held && (
      <Dialog
        visible
        title={t('editor.discardTitle')}
        message={t('editor.discardHint')}
        onClose={stay}
        actions={[
          {label: t('editor.keepEditing'), onPress: stay},
          {
            label: t('editor.discard'),
            variant: 'danger',
            onPress() {
              stay();
              navigation.dispatch(held);
            },
          },
        ]}
      />
    ),
  };
}
