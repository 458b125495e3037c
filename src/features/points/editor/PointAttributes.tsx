import type { FormikProps } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { MAX_POINT_NAME_LENGTH, type PointAttribute } from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { NameSheet } from '@/ui/NameSheet';
import { Pager } from '@/ui/Pager';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { usePage } from '@/ui/usePage';

import type { PointFormValues } from './pointForm';

const PAGE_SIZE = 8;
/** More than these start collapsed, so that the point's details stay within reach. */
const MAX_OPEN_COUNT = 4;

/** The point's further values, such as the other columns of the file that it came from. */
export function PointAttributes({ form }: { form: FormikProps<PointFormValues> }): ReactElement {
  const { attributes } = form.values;
  const [isAdding, setIsAdding] = useState(false);
  const page = usePage(attributes, PAGE_SIZE);
  const setAttributes = (newAttributes: PointAttribute[]): void =>
    void form.setFieldValue('attributes', newAttributes);
  const validateName = (name: string): string | null => {
    if (name === '') return t('Enter a name');
    const isTaken = attributes.some(([otherName]) => getNameKey(otherName) === getNameKey(name));
    return isTaken ? t('This point already has {name}', { name }) : null;
  };

  return (
    <Disclosure
      title={t('{count, plural, =0 {Attributes} other {Attributes (#)}}', {
        count: attributes.length,
      })}
      shouldOpen={attributes.length > 0 && attributes.length <= MAX_OPEN_COUNT}
    >
      {page.items.map(([name, value]) => (
        <TextField
          key={name}
          label={name}
          accessibilityLabel={t('Attribute {name}', { name })}
          value={value}
          onChangeText={(text) =>
            setAttributes(
              attributes.map((attribute) => (attribute[0] === name ? [name, text] : attribute)),
            )
          }
        />
      ))}
      <Pager label={t('Attributes')} {...page.pagerProps} />
      {attributes.length > 0 && (
        <Text variant="label">{t('Clear a value to remove its attribute.')}</Text>
      )}
      <Button label={t('Add attribute')} icon={Plus} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <NameSheet
          title={t('Add attribute')}
          label={t('Attribute name')}
          submitLabel={t('Add')}
          maxLength={MAX_POINT_NAME_LENGTH}
          validateName={validateName}
          onSave={async (name) => {
            // On the page in view, so that its value can be typed next.
            const index =
              Math.max(0, attributes.indexOf(page.items[0])) +
              Math.min(page.items.length, PAGE_SIZE - 1);
            setAttributes([...attributes.slice(0, index), [name, ''], ...attributes.slice(index)]);
            return true;
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Disclosure>
  );
}
