import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../../common/components/Badge';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Text from '../../../common/components/Text';
import { formatDateWithYear } from '../../../common/utils/formatters';
import i18n from '../../../i18n';
import { CHECK_ICONS, formatCheckKind, getCheckResultBadge } from '../../account/checkLabels';
import { joinDetails } from '../../jobs/jobLabels';
import CheckResultChips from './CheckResultChips';
import OpenDocumentButton from './OpenDocumentButton';
import OpenRegisterButton from './OpenRegisterButton';
import PoliceVetForm from './PoliceVetForm';

const formatEvidence = ({ teacher, pendingChanges }, { kind, isReplacement, file }) => {
  if (kind !== 'registration') return file?.name ?? i18n.t('verifier.checks.noFile');

  const { registrationNo } = isReplacement ? { ...teacher, ...pendingChanges } : teacher;
  return i18n.t('verifier.checks.registrationNo', { registrationNo });
};

const PoliceVetValidity = ({ review, check }) => {
  const { t } = useTranslation();
  const isDue = review.isPoliceVetRenewalDue;

  return (
    <Text variant="secondary" color={isDue ? 'warning' : 'textMuted'}>
      {joinDetails(
        t('verifier.checks.resultDated', { date: formatDateWithYear(check.checkedAt) }),
        t(isDue ? 'verifier.checks.renewalOverdue' : 'verifier.checks.renewBy', {
          date: formatDateWithYear(review.policeVetRenewalDate),
        }),
      )}
    </Text>
  );
};

/** A decided check starts collapsed. One that has a replacement can be opened but not changed. */
const CheckCard = ({ review, check, decision, onRecord, onDirtyChange }) => {
  const { t } = useTranslation();
  const { kind, result, isReplacement, file } = check;
  const [wasExpanded, setWasExpanded] = useState(result === 'pending');
  const hasReplacement =
    !isReplacement && review.checks.some((other) => other.kind === kind && other.isReplacement);
  const title = isReplacement ? t(`verifier.checks.replacements.${kind}`) : formatCheckKind(kind);
  const rowProps = {
    icon: CHECK_ICONS[kind],
    title,
    subtitle: formatEvidence(review, check),
    style: styles.row,
  };
  const validity = kind === 'police_vet' && result === 'pass' && (
    <PoliceVetValidity review={review} check={check} />
  );

  if (result !== 'pending' && !wasExpanded) {
    return (
      <Card aria-expanded={false} onPress={() => setWasExpanded(true)}>
        <ListRow {...rowProps} trailing={<Badge {...getCheckResultBadge(result)} />} />
        {validity}
      </Card>
    );
  }

  const ResultControl = kind === 'police_vet' ? PoliceVetForm : CheckResultChips;
  const openButton =
    kind === 'registration' ? (
      <OpenRegisterButton />
    ) : (
      file && <OpenDocumentButton title={title} file={file} />
    );

  return (
    <Card>
      <ListRow {...rowProps} trailing={openButton} />
      {hasReplacement ? (
        <Text variant="secondary" color="textMuted">
          {t('verifier.checks.stands')}
        </Text>
      ) : (
        <ResultControl
          title={title}
          review={review}
          check={check}
          decision={decision}
          onRecord={onRecord}
          onDirtyChange={onDirtyChange}
        />
      )}
      {validity}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});

export default CheckCard;
