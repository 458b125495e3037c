import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { SystemPicker } from '@/features/georeference/picker/SystemPicker';
import { Question, SettingRow } from '@/features/tables/Question';
import { Section } from '@/ui/layout';

import type { PlanProps } from './questionProps';
import {
  describeStatedUnit,
  listHeightOptions,
  listPositionOptions,
  listSystemOptions,
  listUnitOptions,
} from './settingOptions';
import { UnitToggle } from './UnitToggle';

/**
 * The coordinate system, unit and height reference. Each is a question in the `asked` group where
 * the file is ambiguous, and otherwise a row in the `assumed` group.
 */
export function FileSettings({
  group,
  ...props
}: PlanProps & { group: 'asked' | 'assumed' }): ReactElement {
  const { contents, plan, onChange } = props;
  const { isGeographic, hasHeights, questions } = plan.converter.settings;
  const projectSystem = useCurrentProject().georeference.system;
  const [isPicking, setIsPicking] = useState(false);
  const settings = [
    {
      key: 'system' as const,
      isUsed: !isGeographic,
      title: t('Coordinate system'),
      question: t('Which coordinate system is it on?'),
      hint: contents.declaredSystem
        ? t('The file says "{declaredSystem}", which the app does not recognise.', {
            // WKT starts with its quoted name.
            declaredSystem:
              /\["([^"]*)/.exec(contents.declaredSystem)?.[1] ?? contents.declaredSystem,
          })
        : t('The project has none yet, and will use this one.'),
      options: listSystemOptions(props, projectSystem, () => setIsPicking(true)),
    },
    {
      key: 'unit' as const,
      isUsed: !isGeographic || hasHeights,
      title: isGeographic ? t('Unit of heights') : t('Unit'),
      question: isGeographic ? t('Which unit are the heights in?') : t('Which unit is it in?'),
      hint: describeStatedUnit(contents.metresPerUnit),
      options: listUnitOptions(props),
    },
    {
      key: 'heightReference' as const,
      isUsed: hasHeights,
      title: t('Heights measured from'),
      question: t('What are the heights measured from?'),
      hint: t('The file does not say. Sea level and the ellipsoid can be 100 m apart.'),
      options: listHeightOptions(props),
    },
  ].filter(({ key, isUsed }) => isUsed && questions.includes(key) === (group === 'asked'));
  const hasBothPairs = contents.points.some(({ e, latitude }) => e !== null && latitude !== null);

  return (
    <>
      {group === 'asked'
        ? settings.map(({ key, question, hint, options }) => (
            <Question key={key} title={question} hint={hint} options={options} />
          ))
        : (settings.length > 0 || hasBothPairs) && (
            <Section title={t('Read as')}>
              <View>
                {hasBothPairs && (
                  <SettingRow title={t('Positions')} options={listPositionOptions(props)} />
                )}
                {settings.map(({ key, title, options }) => (
                  <SettingRow key={key} title={title} options={options} />
                ))}
              </View>
            </Section>
          )}
      {group === 'asked' && <UnitToggle {...props} suggestedUnit={plan.suggestedUnit} />}
      {isPicking && (
        <SystemPicker
          title={t("The file's coordinate system")}
          isForFile
          onPick={(system) => onChange({ system })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
