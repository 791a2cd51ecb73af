/** The actions that verify the person, and so need every check to have passed. */
export const isVerifyingAction = (action) => action === 'approve' || action === 'reinstate';

const isDestructiveAction = (action) => action === 'reject' || action === 'suspend';

/** Divides the review's actions, and leaving a note, between the footer's two buttons and the menu. */
export const arrangeActions = ({ actions }) => {
  const mainAction = actions.find(isVerifyingAction) ?? 'note';
  const destructiveAction = actions.find(isDestructiveAction);

  return {
    mainAction,
    destructiveAction,
    menuActions: ['note', ...actions].filter(
      (action) => action !== mainAction && action !== destructiveAction,
    ),
  };
};
