export const labelFormCopy = {
  headerLabel: 'Score any bottle',
  entry: {
    title: 'Paste or type the list',
    emphasis: 'list',
    subtitle: 'Copy it from the bottle or from the brand’s website.',
  },
  review: {
    title: 'Check the list',
    emphasis: 'list',
    subtitle: 'Fix anything that differs from your bottle.',
  },
  productName: 'Product name (optional)',
  productNameHint: 'So you can find it again in recent scans.',
  completeTitle: 'The list is complete',
  completeHint: 'I checked it against my bottle',
  submit: 'See my score',
};

export const labelScanCopy = {
  untitled: 'Ingredient list',
  viewPhoto: 'View your photo',
  retakePhoto: 'Retake photo',
  enterText: 'Paste or type instead',
  editList: 'Edit list',
  reading: {
    title: 'Reading your photo',
    emphasis: 'Reading',
    subtitle: 'This takes a few seconds. If you leave, it will be in your recent scans.',
  },
  offlineTitle: 'Offline, will read when connected',
  busyTitle: 'We’re reading a lot of photos',
  delayedTitle: 'This will take a little longer',
  savedMessages: {
    photoQueued: 'Your photo is saved in recent scans, and we’ll read it as soon as we can.',
    textQueued: 'Your list is saved in recent scans, and we’ll score it as soon as we can.',
  },
  failedTitle: 'Your photo wasn’t read',
  tips: {
    framing: { title: 'Fill the frame', subtitle: 'From “Ingredients” to the last name' },
    focus: { title: 'Hold still', subtitle: 'Wait until the letters look sharp' },
    light: { title: 'Find even light', subtitle: 'Tilt the bottle away from glare' },
  },
  result: {
    photoOverline: 'From your photo',
    textOverline: 'From your list',
    checkList: 'Check the list',
    submitProduct: 'Submit this product',
    submitCorrection: 'Submit this list',
  },
  removal: {
    action: 'Delete scan',
    title: 'Delete this scan?',
    message: 'Its list and photo will be removed from your phone.',
    confirm: 'Delete',
  },
};
