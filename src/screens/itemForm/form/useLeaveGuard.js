import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesContext';

// Android's back button dispatches GO_BACK, and the iOS back swipe POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before any navigation discards unsaved work. While `onStepBack` is set, going back calls it
 * and the screen stays.
 */
export function useLeaveGuard(form, onStepBack) {
  const { t } = useTranslation('itemForm');
  const { confirm } = useServices();
  const navigation = useNavigation();
  const subject = form.draft.loadedFields ? 'changes' : 'item';

  function confirmDiscard() {
    return confirm({
      title: t(`discard.${subject}.title`),
      message: t(`discard.${subject}.message`),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('discard.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(form.isDirty || Boolean(onStepBack), async ({ data: { action } }) => {
    if (form.isClosed()) {
      navigation.dispatch(action);
    } else if (onStepBack && BACK_ACTION_TYPES.includes(action.type)) {
      onStepBack();
    } else if (!form.isDirty || (await confirmDiscard())) {
      await form.discardDraft();
      navigation.dispatch(action);
    }
  });
}
