const REASON_BY_API_CATEGORY = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

/** `isLinked` marks data that is stored under the learner's uid. */
const COLLECTED_DATA = [
  { dataType: 'UserID', isLinked: true },
  { dataType: 'DeviceID', isLinked: true },
  { dataType: 'PurchaseHistory', isLinked: true },
  { dataType: 'ProductInteraction', isLinked: true },
  { dataType: 'OtherUserContent', isLinked: true },
  { dataType: 'CrashData', isLinked: false },
  { dataType: 'OtherDiagnosticData', isLinked: false },
];

export const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASON_BY_API_CATEGORY).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ dataType, isLinked }) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
