export class FakeCrashReporter {
  userId = null;

  errors = [];

  setUserId = (userId) => {
    this.userId = userId;
  };

  captureError = (error) => {
    this.errors.push(error);
  };
}
