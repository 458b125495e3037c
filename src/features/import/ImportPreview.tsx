import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { SketchView } from '@/features/sketch/SketchView';
import { formatRichText } from '@/quantities/formatQuantity';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ScrollArea } from '@/ui/ScrollArea';
import { useIsWideLayout } from '@/ui/theme';

import { ColumnSettings } from './ColumnSettings';
import { DuplicateLayersQuestion, DuplicatesQuestion } from './DuplicatesQuestion';
import { EncodingQuestion } from './EncodingQuestion';
import { FileSettings } from './FileSettings';
import { FileTableQuestions, SheetQuestion } from './FileTableQuestions';
import { LayerChoice } from './LayerChoice';
import { PlanNotices, PlanReadout, RawReadout } from './PlanOverview';
import type { Preview } from './preparePreview';
import { PreviewPoints, UnreadList } from './PreviewTables';
import type { AnswerProps } from './questionProps';
import { InstrumentQuestions } from './raw/InstrumentQuestions';
import { RawQuestions, RawSettings } from './raw/RawQuestions';

/** Questions come first, then what would be stored. On a wide screen they sit side by side. */
export function ImportPreview({
  preview: { reading, plan, rawPlan, sketch },
  ...answerProps
}: AnswerProps & { preview: Preview }): ReactElement {
  const format = useDisplayFormat();
  const isWide = useIsWideLayout();
  const { contents, failure, undecodableExcerpt } = reading;
  const planProps = contents && plan && { contents, plan, ...answerProps };

  const rawProps = contents && rawPlan && { contents, plan: rawPlan, ...answerProps };
  const questions = (
    <>
      {failure && (
        <Notice
          status="danger"
          title={t('Cannot import')}
          message={formatRichText(failure, format)}
        />
      )}
      {planProps && <PlanReadout {...planProps} />}
      {rawProps && <RawReadout {...rawProps} />}
      {contents && <SheetQuestion sheets={contents.sheets} {...answerProps} />}
      <EncodingQuestion reading={reading} {...answerProps} />
      {contents && <InstrumentQuestions contents={contents} {...answerProps} />}
      {rawProps && <RawQuestions {...rawProps} />}
      {contents?.layers && !undecodableExcerpt && (
        <LayerChoice layers={contents.layers} {...answerProps} />
      )}
      {planProps && (
        <>
          <FileTableQuestions {...planProps} />
          <FileSettings {...planProps} group="asked" />
          <DuplicatesQuestion {...planProps} />
          <DuplicateLayersQuestion {...planProps} />
          <PlanNotices {...planProps} />
        </>
      )}
      {!undecodableExcerpt && (
        <UnreadList items={(plan ?? rawPlan)?.unreadItems ?? contents?.unreadItems ?? []} />
      )}
    </>
  );
  const settings = (
    <>
      {planProps && <FileSettings {...planProps} group="assumed" />}
      {rawProps && <RawSettings {...rawProps} />}
      {contents?.layout && !undecodableExcerpt && (
        <ColumnSettings layout={contents.layout} {...answerProps} />
      )}
    </>
  );
  const points = <PreviewPoints points={plan?.names.points ?? rawPlan?.points ?? []} />;
  const figure = sketch && <SketchView sketch={sketch} format={format} />;

  if (!isWide || !(plan ?? sketch)) {
    return (
      <ScrollArea>
        {questions}
        {points}
        {settings}
        {figure}
      </ScrollArea>
    );
  }
  return (
    <Row gap="none" isExpanded style={styles.panes}>
      <Column isExpanded>
        <ScrollArea>
          {questions}
          {settings}
        </ScrollArea>
      </Column>
      <Column isExpanded>
        <ScrollArea>
          {points}
          {figure}
        </ScrollArea>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ panes: { alignItems: 'stretch' } });
