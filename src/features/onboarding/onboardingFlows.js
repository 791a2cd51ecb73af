import {
  addressSchema,
  adminDetailsSchema,
  areaSchema,
  documentsSchema,
  organisationSchema,
  teacherDetailsSchema,
  teachingSchema,
} from '../account/profileSchemas';
import {
  DOCUMENT_FIELD_BY_KIND,
  serialiseOrganisation,
  serialiseTeacher,
} from '../account/profileValues';
import { onboardingApi } from './api/onboardingApi';

const serialiseSubmission = (values) => ({
  phone: values.phone,
  vettingConsent: values.vettingConsent,
  documents: Object.entries(DOCUMENT_FIELD_BY_KIND)
    .filter(([, fieldName]) => values[fieldName])
    .map(([kind, fieldName]) => ({ kind, fileId: values[fieldName].id })),
});

const serialiseAdmin = (values) => ({
  adminName: values.displayName,
  jobTitle: values.jobTitle,
  ...serialiseSubmission(values),
});

const ADMIN_STEPS = [
  { name: 'adminDetails', schema: adminDetailsSchema },
  { name: 'adminDocuments', schema: documentsSchema },
];

export const ONBOARDING_FLOWS = {
  teacher: {
    steps: [
      { name: 'teacherDetails', schema: teacherDetailsSchema },
      { name: 'teaching', schema: teachingSchema },
      { name: 'area', schema: areaSchema },
      { name: 'teacherDocuments', schema: documentsSchema },
    ],
    submitValues: (values) =>
      onboardingApi.registerTeacher({
        displayName: values.displayName,
        ...serialiseTeacher(values),
        ...serialiseSubmission(values),
      }),
  },
  provider: {
    steps: [
      { name: 'organisation', schema: organisationSchema },
      { name: 'address', schema: addressSchema },
      ...ADMIN_STEPS,
    ],
    submitValues: (values) =>
      onboardingApi.registerOrganisation({
        ...serialiseOrganisation(values),
        ...serialiseAdmin(values),
      }),
  },
  colleague: {
    steps: ADMIN_STEPS,
    submitValues: (values, invitation) =>
      onboardingApi.acceptInvitation(invitation.id, serialiseAdmin(values)),
  },
};

/** The ways in which `user` can join. Each team invitation is one. */
export const listRoleOptions = ({ teamInvitations }) => [
  ...teamInvitations.map((invitation) => ({
    id: invitation.id,
    flowName: 'colleague',
    invitation,
  })),
  { id: 'teacher', flowName: 'teacher' },
  { id: 'provider', flowName: 'provider' },
];
