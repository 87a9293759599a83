import { photosCopy } from './photos';

export const scanCopy = {
  modeGroup: 'What to scan',
  modes: { barcode: 'Barcode', ingredients: 'Ingredients' },
  torch: 'Flashlight',
  barcodeHint: 'Line up the barcode in the frame',
  repeatHint: 'Just scanned. Point at another barcode',
  ingredientsHint: 'Fit the whole ingredient list in the frame',
  firstScan: {
    title: 'Scan your first bottle',
    emphasis: 'first',
    message: 'We’ll show how well it suits your hair.',
  },
  lookingUp: 'Looking it up…',
  enterBarcode: 'Enter barcode',
  takePhoto: 'Take photo',
  choosePhoto: 'Choose photo',
  enterText: 'Paste or type',
  formatTarget: (name: string) => `For ${name}`,
  describeTargetRemoval: (name: string) => `For ${name}. Remove`,
  photoFailures: {
    captureFailed: 'The camera couldn’t take that photo. Try again.',
    denied: photosCopy.denied.library,
    unreadable: 'We couldn’t open that photo. Try another one.',
    notSaved: 'Couldn’t save that photo on your phone. Free up some space and try again.',
  },
};

export const cameraAccessCopy = {
  undetermined: {
    title: 'Scan with your camera',
    message: 'Curlprint uses it to read barcodes and ingredient lists. Your phone will ask first.',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'Curlprint needs your camera to read a bottle. Turn it on in Settings, or type instead.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Close that app and try again, or type instead.',
  },
  requestPermission: 'Continue',
  requestAgain: 'Ask again',
  openSettings: photosCopy.openSettings,
};

export const manualEntryCopy = {
  title: 'Enter the barcode',
  label: 'Barcode',
  placeholder: '8, 12 or 13 digits',
  hint: 'Include the small digits at each end.',
  submit: 'Look it up',
};

export const lookupCopy = {
  notFound: {
    title: 'This one is new to us',
    message: 'You can still get your score from its ingredient list, right now.',
  },
  offline: {
    title: 'Offline, will look up when connected',
    message: 'We saved this barcode. Its result will be in your recent scans.',
  },
  serverFailure: {
    title: 'We couldn’t look that up',
    message: 'The trouble is on our side. We saved this barcode and will keep trying.',
  },
  scoreIngredients: 'Score its ingredients',
  submitProduct: 'Submit this product',
  scanAgain: 'Scan again',
  keepScanning: 'Keep scanning',
};

export const recentScansCopy = {
  title: 'Recent scans',
  partlyRead: 'Partly read',
  statuses: {
    notFound: 'New to us · Score its ingredients',
    queued: 'Waiting to be looked up',
    photoQueued: 'Photo waiting to be read',
    unreadable: 'Needs a clearer photo',
    failed: 'Photo wasn’t read',
    draft: 'Ready for you to check',
    textQueued: 'Waiting to be scored',
  },
  clearing: {
    action: 'Clear recent scans',
    title: 'Clear your recent scans?',
    message: 'This also removes your ingredient lists and any scan that is still waiting.',
    confirm: 'Clear',
  },
};
