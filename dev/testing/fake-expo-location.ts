/** The device state behind `fakeExpoLocation`, which tests read and change. */
export const fakeLocationState = {
  isEnabled: true,
  isGranted: false,
  /** How the user answers the system's prompt. */
  grantsOnRequest: true,
  /** The options of the running location task, or null. */
  taskOptions: null as object | null,
};

export const fakeExpoLocation = {
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  getForegroundPermissionsAsync: async (): Promise<object> => ({ granted: fakeLocationState.isGranted }),
  requestForegroundPermissionsAsync: async (): Promise<object> => ({
    granted: (fakeLocationState.isGranted = fakeLocationState.grantsOnRequest),
  }),
  hasServicesEnabledAsync: async (): Promise<boolean> => fakeLocationState.isEnabled,
  hasStartedLocationUpdatesAsync: async (): Promise<boolean> => fakeLocationState.taskOptions !== null,
  async startLocationUpdatesAsync(_taskName: string, options: object): Promise<void> {
    fakeLocationState.taskOptions = options;
  },
  async stopLocationUpdatesAsync(): Promise<void> {
    fakeLocationState.taskOptions = null;
  },
};
