export class FakeHaptics {
  successCount = 0;

  playSuccess = () => {
    this.successCount += 1;
  };
}
