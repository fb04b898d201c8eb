import type { MenuSection } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateMenuSectionMutation } from '../../../services/api/venues';
import { IconButton, makeStyles, Row, Stack, Text } from '../../ui';
import { MoveButtons } from './MoveButtons';
import { reorder } from './reorder';
import { useQuickEdit } from './useQuickEdit';

interface Props {
  section: MenuSection;
  among: number;
  sorting: boolean;
}

export function SectionLine({ section, among, sorting }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const quickEdit = useQuickEdit();
  const [updateSection] = useUpdateMenuSectionMutation();
  const { id, name } = section;

  const move = (order: number) =>
    quickEdit(
      (sections) => reorder(sections, section.order, order),
      () => updateSection({ id, order }).unwrap(),
    );

  return (
    <Row style={styles.line}>
      <Stack flex gap="none">
        <Text heading variant="heading">
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('venues.menu.items', { count: section.items.length })}
        </Text>
      </Stack>
      {sorting ? (
        <MoveButtons entry={section} among={among} onMove={move} />
      ) : (
        <IconButton
          variant="plain"
          icon="create-outline"
          tone="link"
          label={`${t('venues.menu.editSection')}: ${name}`}
          onPress={() => navigation.navigate('MenuSectionEditor', { id })}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { paddingTop: space.sm, paddingBottom: space.xs },
}));
