import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../../common/components/Notice';
import Screen from '../../../common/components/Screen';
import { showToast } from '../../../common/utils/toast';
import DiscardGuard from '../../account/components/DiscardGuard';
import { isStaleReviewError, useDecision } from '../hooks/useDecision';
import { getActionKey, getOrganisationFields, getPersonFields } from '../reviewLabels';
import ChangesCard from './ChangesCard';
import CheckCard from './CheckCard';
import FailCheckSheet from './FailCheckSheet';
import FieldsCard from './FieldsCard';
import NoteSheet from './NoteSheet';
import ReviewFooter from './ReviewFooter';
import ReviewHeading from './ReviewHeading';
import ReviewMenu from './ReviewMenu';

const ACTIONS_WITH_NOTE = ['reject', 'suspend', 'note'];
const ACTIONS_THAT_END_REVIEW = ['approve', 'reject'];

// A changed registration has no effect until it is approved, so failing it suspends nobody.
const isSuspendedByFailure = (review, { kind, isReplacement }) =>
  review.status === 'verified' && !(kind === 'registration' && isReplacement);

const ReviewContent = ({ header, review, onRefresh }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const decision = useDecision(review);
  const [noteAction, setNoteAction] = useState(null);
  const [failureToConfirm, setFailureToConfirm] = useState(null);
  // Held here, so that the note outlives its sheet.
  const [unsentNote, setUnsentNote] = useState('');
  const [isPoliceVetDirty, setIsPoliceVetDirty] = useState(false);
  const [hasReviewEnded, setHasReviewEnded] = useState(false);
  const isSheetOpen = noteAction !== null || failureToConfirm !== null;

  // An effect, because `DiscardGuard` must render without the note before the screen can close.
  useEffect(() => {
    if (hasReviewEnded) navigation.goBack();
  }, [hasReviewEnded, navigation]);

  const closeSheets = () => {
    setNoteAction(null);
    setFailureToConfirm(null);
  };

  const sendDecision = (request, onSuccess) =>
    decision.mutate(request, {
      onSuccess,
      // A stale review is reloaded, and the verifier must see it before deciding again.
      onSettled: (_review, error) => {
        if (!error || isStaleReviewError(error)) closeSheets();
      },
    });

  const sendAction = (action, note) =>
    sendDecision({ action, note }, () => {
      showToast({
        message: t(`${getActionKey(review, action)}.done`, { name: review.displayName }),
      });
      setUnsentNote('');
      setHasReviewEnded(ACTIONS_THAT_END_REVIEW.includes(action));
    });

  const startAction = (action) => {
    decision.reset();
    if (ACTIONS_WITH_NOTE.includes(action)) setNoteAction(action);
    else sendAction(action);
  };

  const recordCheck = (check, outcome) => {
    const request = { kind: check.kind, ...outcome };
    decision.reset();
    if (outcome.result === 'fail' && isSuspendedByFailure(review, check))
      setFailureToConfirm(request);
    else sendDecision(request);
  };

  return (
    <Screen
      header={header}
      footer={
        <ReviewFooter
          review={review}
          decision={decision}
          error={isSheetOpen ? null : decision.error}
          onAction={startAction}
        />
      }
      onRefresh={onRefresh}
    >
      <ReviewHeading review={review} />
      {review.verifierNote && (
        <Notice
          icon="chatbubble"
          title={t('verifier.notes.latest')}
          message={review.verifierNote}
        />
      )}
      {review.pendingChanges && <ChangesCard review={review} />}
      {review.checks.map((check) => (
        <CheckCard
          key={`${check.id}:${check.fileId}`}
          review={review}
          check={check}
          decision={decision}
          onRecord={(outcome) => recordCheck(check, outcome)}
          onDirtyChange={setIsPoliceVetDirty}
        />
      ))}
      {review.admin && (
        <FieldsCard
          title={t('verifier.review.organisation')}
          fields={getOrganisationFields(review.admin.organisation)}
        />
      )}
      <FieldsCard title={t('verifier.review.person')} fields={getPersonFields(review)} />
      <ReviewMenu review={review} isDisabled={decision.isPending} onAction={startAction} />
      {noteAction && (
        <NoteSheet
          review={review}
          action={noteAction}
          decision={decision}
          initialNote={unsentNote}
          onChangeNote={setUnsentNote}
          onSubmit={(note) => sendAction(noteAction, note)}
          onClose={closeSheets}
        />
      )}
      <FailCheckSheet
        isOpen={failureToConfirm !== null}
        review={review}
        decision={decision}
        onConfirm={() => sendDecision(failureToConfirm)}
        onClose={closeSheets}
      />
      <DiscardGuard hasChanges={isPoliceVetDirty || unsentNote.trim() !== ''} />
    </Screen>
  );
};

export default ReviewContent;
