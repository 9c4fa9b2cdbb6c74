import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { createCardStyle } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { PlusTag } from './Tag';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';
import { GUTTER, ROW_HEIGHT } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useTheme';
import { joinLabel } from '../../locales/formatter';

/** A card of rows with dividers between them. */
export function ListGroup({ children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </View>
  );
}

/**
 * A row, which is a button when it has `onPress`. `accessory` is shown inside that button, and
 * `control` beside it as a separate target. `hasPlusTag` marks a Plus feature. Under large text the
 * icon is omitted, and `value` and `accessory` move below the title.
 */
export function ListRow({
  icon,
  title,
  subtitle,
  value,
  accessory,
  control,
  hasPlusTag,
  isDisabled,
  onPress,
  label,
}) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const details = (
    <>
      {value !== undefined && (
        <AppText tone="textSecondary" style={!isLargeText && styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
      {hasPlusTag && <PlusTag />}
    </>
  );
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} tone={isDisabled ? 'textSecondary' : 'accent'} />}
      <Column gap={1} isFlexible>
        <AppText tone={isDisabled ? 'textSecondary' : 'text'}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && (
          <Row gap={8} canWrap>
            {details}
          </Row>
        )}
      </Column>
      {!isLargeText && details}
      {onPress && !control && !isDisabled && <Icon name="chevron-forward" size={16} />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          aria-label={label ?? joinLabel(title, subtitle, value, hasPlusTag && t('common.plus'))}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control && <Row style={styles.control}>{control}</Row>}
    </Row>
  );
}

export function ToggleRow({ isOn, isToggleDisabled, onChange, ...rowProps }) {
  const toggle = (
    <Toggle label={rowProps.title} isOn={isOn} isDisabled={isToggleDisabled} onChange={onChange} />
  );
  return <ListRow {...rowProps} control={toggle} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    group: { ...createCardStyle(colors), overflow: 'hidden' },
    divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
    row: {
      flex: 1,
      minHeight: ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingVertical: 9,
    },
    value: { maxWidth: '60%', textAlign: 'right' },
    control: { marginRight: GUTTER },
  });
