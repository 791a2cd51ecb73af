// The fixtures that each column stands for. The unverified admins are in the owning organisation.
const CALLER_NAMES_BY_COLUMN = {
  ANO: ['anonymous'],
  NEW: ['newUser'],
  PEN: ['pendingTeacher', 'pendingAdmin'],
  REJ: ['rejectedTeacher', 'rejectedAdmin'],
  SUS: ['suspendedTeacher', 'suspendedAdmin'],
  DEL: ['deletedTeacher'],
  DIS: ['distantTeacher'],
  NEA: ['nearbyTeacher'],
  TEA: ['teacher'],
  OTH: ['otherAdmin'],
  ADM: ['admin'],
  VER: ['verifier'],
};

// Callers run from left to right, so a record is still unchanged when the others try it.
const TABLE_TEXT = `
METHOD PATH                                 ANO NEW PEN REJ SUS DEL DIS NEA TEA OTH ADM VER

GET /health                                 200 200 200 200 200 200 200 200 200 200 200 200
POST /auth/request                          204 204 204 204 204 204 204 204 204 204 204 204
POST /auth/verify                           200 200 200 200 200 200 200 200 200 200 200 200
GET /open                                   200 200 200 200 200 200 200 200 200 200 200 200
GET /open/jobs/{id}                         200 200 200 200 200 200 200 200 200 200 200 200
GET /unsubscribe                            200 200 200 200 200 200 200 200 200 200 200 200
POST /unsubscribe                           200 200 200 200 200 200 200 200 200 200 200 200

POST /auth/sign-out                         401 204 204 204 204 401 204 204 204 204 204 204
GET /me                                     401 200 200 200 200 401 200 200 200 200 200 200
GET /me/export                              401 200 200 200 200 401 200 200 200 200 200 200
PATCH /me                                   401 403 200 200 403 401 200 200 200 200 200 200
DELETE /me                                  401 204 204 204 204 401 204 204 204 204 204 204
PUT /me/push-token                          401 204 204 204 204 401 204 204 204 204 204 204
PUT /me/documents/{kind}                    401 403 200 200 403 401 200 200 200 200 200 403
POST /me/resubmit                           401 403 200 200 403 401 409 409 409 409 409 409
GET /me/availability                        401 403 403 403 403 401 200 200 200 403 403 403
PUT /me/availability                        401 403 403 403 403 401 200 200 200 403 403 403
POST /files                                 401 201 201 201 201 401 201 201 201 201 201 201
GET /files/{id}                             401 404 404 404 404 401 404 404 200 404 404 200
GET /localities                             401 200 200 200 200 401 200 200 200 200 200 200
GET /notifications                          401 200 200 200 200 401 200 200 200 200 200 200
GET /notifications/unread-count             401 200 200 200 200 401 200 200 200 200 200 200
POST /notifications/read                    401 204 204 204 204 401 204 204 204 204 204 204
POST /notifications/{id}/read               401 404 404 404 404 401 404 404 204 404 404 404

POST /teachers                              401 201 409 409 403 401 409 409 409 409 409 409
POST /organisations                         401 201 409 409 403 401 409 409 409 409 409 409
POST /team/invitations/{id}/accept          401 201 409 409 403 401 409 409 409 409 409 409
GET /team/invitations                       401 403 403 403 403 401 403 403 403 200 200 403
POST /team/invitations                      401 403 403 403 403 401 403 403 403 201 201 403
DELETE /team/invitations/{id}               401 403 403 403 403 401 403 403 403 404 204 403
GET /team/members                           401 403 403 403 403 401 403 403 403 200 200 403
DELETE /team/members/{id}                   401 403 403 403 403 401 403 403 403 404 204 403
GET /teachers                               401 403 403 403 403 401 403 403 403 200 200 403
PUT /teachers/{id}/preference               401 403 403 403 403 401 403 403 403 404 200 403

GET /job-drafts/defaults                    401 403 403 403 403 401 403 403 403 200 200 403
GET /job-drafts/calendar                    401 403 403 403 403 401 403 403 403 200 200 403
POST /job-drafts/preview                    401 403 403 403 403 401 403 403 403 200 200 403
POST /jobs                                  401 403 403 403 403 401 403 403 403 201 201 403
GET /jobs                                   401 403 403 403 403 401 200 200 200 200 200 403
GET /jobs/{id}                              401 403 403 403 403 401 404 200 200 404 200 403
PATCH /jobs/{id}                            401 403 403 403 403 401 403 403 403 404 200 403
POST /jobs/{id}/cancel                      401 403 403 403 403 401 403 403 403 404 200 403
POST /jobs/{id}/complete                    401 403 403 403 403 401 403 403 403 404 200 403
GET /jobs/{id}/shortlist                    401 403 403 403 403 401 403 403 403 404 200 403
POST /jobs/{id}/shortlist/refresh           401 403 403 403 403 401 403 403 403 404 200 403
GET /jobs/{id}/questions                    401 403 403 403 403 401 404 200 200 404 200 403
POST /jobs/{id}/questions                   401 403 403 403 403 401 404 201 201 404 201 403
PATCH /questions/{id}                       401 403 403 403 403 401 403 403 403 404 200 403

POST /jobs/{id}/invitations                 401 403 403 403 403 401 403 403 403 404 201 403
GET /jobs/{id}/applications                 401 403 403 403 403 401 403 403 403 404 200 403
POST /jobs/{id}/applications                401 403 403 403 403 401 404 201 201 403 403 403
POST /applications/{id}/accept              401 403 403 403 403 401 404 404 200 403 403 403
POST /applications/{id}/decline             401 403 403 403 403 401 404 404 200 403 403 403
POST /applications/{id}/withdraw            401 403 403 403 403 401 404 404 200 403 403 403
POST /applications/{id}/confirm             401 403 403 403 403 401 403 403 403 404 200 403
POST /applications/{id}/release             401 403 403 403 403 401 403 403 403 404 200 403
GET /applications/{id}/check-record         401 403 403 403 403 401 403 403 403 404 200 403
GET /bookings                               401 403 403 403 403 401 200 200 200 403 403 403
GET /hours                                  401 403 403 403 403 401 200 200 200 200 200 403
GET /hours/export                           401 403 403 403 403 401 200 200 200 200 200 403

GET /verification/counts                    401 403 403 403 403 401 403 403 403 403 403 200
GET /verification/users                     401 403 403 403 403 401 403 403 403 403 403 200
GET /verification/users/{id}                401 403 403 403 403 401 403 403 403 403 403 200
GET /verification/users/{id}/audit          401 403 403 403 403 401 403 403 403 403 403 200
PUT /verification/users/{id}/checks/{kind}  401 403 403 403 403 401 403 403 403 403 403 200
POST /verification/users/{id}/approve       401 403 403 403 403 401 403 403 403 403 403 200
POST /verification/users/{id}/reject        401 403 403 403 403 401 403 403 403 403 403 200
POST /verification/users/{id}/suspend       401 403 403 403 403 401 403 403 403 403 403 200
POST /verification/users/{id}/reinstate     401 403 403 403 403 401 403 403 403 403 403 200
POST /verification/users/{id}/note          401 403 403 403 403 401 403 403 403 403 403 200
`;

function parseRow(line) {
  const [method, path, ...cells] = line.split(/ +/);
  return { route: `${method} ${path}`, cells };
}

const [header, ...rows] = TABLE_TEXT.trim().split(/\n+/).map(parseRow);

const mapCallersToStatuses = (cells) =>
  Object.fromEntries(
    header.cells.flatMap((column, index) =>
      CALLER_NAMES_BY_COLUMN[column].map((callerName) => [callerName, Number(cells[index])]),
    ),
  );

/** The expected status code, by route and then by caller name. */
export const ACCESS_TABLE = Object.fromEntries(
  rows.map(({ route, cells }) => [route, mapCallersToStatuses(cells)]),
);
