import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet } from './Sheet';
import { useDisclosure } from './useDisclosure';

interface ActionMenuProps {
  title: string;
  /** False entries are skipped, so that a caller can write `condition && action`. */
  actions: (MenuRowProps | false)[];
}

export function ActionSheet({ title, actions, onClose }: ActionMenuProps & { onClose: () => void }) {
  function runAction(action: MenuRowProps) {
    onClose();
    action.onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(
          (action) =>
            action && (
              <MenuRow key={action.label} {...action} accessory={null} onPress={() => runAction(action)} />
            ),
        )}
      </View>
    </Sheet>
  );
}

/** The "more" button and its sheet of actions. */
export function ActionMenu({ isPlain, ...sheetProps }: ActionMenuProps & { isPlain?: boolean }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        isPlain={isPlain}
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ActionSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}
