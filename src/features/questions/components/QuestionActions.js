import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../common/components/Button';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { spacing } from '../../../theme';
import { questionsApi } from '../api/questionsApi';
import { useQuestionMutation } from '../hooks/useQuestions';

const UpdateButton = ({ question, changes, ...buttonProps }) => {
  const updateQuestion = useQuestionMutation(question.jobId, {
    mutationFn: questionsApi.updateQuestion,
  });

  return (
    <Button
      {...buttonProps}
      variant="text"
      // The list recycles this component for other questions.
      isLoading={updateQuestion.isPending && updateQuestion.variables.id === question.id}
      onPress={() => updateQuestion.mutate({ id: question.id, ...changes })}
    />
  );
};

/** An admin's actions. Answering stays enabled offline, because its draft is editable. */
const QuestionActions = ({ question, onAnswer, onHide }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { answer, pinned, hidden } = question;
  const canTogglePin = pinned || (answer !== null && !hidden);

  return (
    <View style={[styles.row, answer !== null && styles.textOnlyRow]}>
      <Button
        size="compact"
        variant={answer ? 'text' : 'primary'}
        label={answer ? t('questions.actions.edit') : t('questions.actions.answer')}
        onPress={() => onAnswer(question)}
        style={styles.mainAction}
      />
      {canTogglePin && (
        <UpdateButton
          question={question}
          changes={{ pinned: !pinned }}
          icon="bookmark-outline"
          label={pinned ? t('questions.actions.unpin') : t('questions.actions.pin')}
          isDisabled={!isOnline}
        />
      )}
      {hidden ? (
        <UpdateButton
          question={question}
          changes={{ hidden: false }}
          icon="eye-outline"
          label={t('questions.actions.unhide')}
          isDisabled={!isOnline}
        />
      ) : (
        <Button
          variant="text"
          icon="eye-off-outline"
          label={t('questions.actions.hide')}
          isDisabled={!isOnline}
          onPress={() => onHide(question)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.xs },
  textOnlyRow: { marginTop: 0, marginBottom: -spacing.sm },
  mainAction: { marginRight: 'auto' },
});

export default QuestionActions;
