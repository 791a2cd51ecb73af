export const getDenialStatus = (permission) => (permission.canAskAgain ? 'denied' : 'blocked');
