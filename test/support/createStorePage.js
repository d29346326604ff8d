/** The first index that the sparse form moves into its trailing object. */
const SPARSE_START_INDEX = 100;

export function createDataBlock(key, data) {
  const json = JSON.stringify(data).replace(/</g, '\\u003c');
  return `<script nonce="n">AF_initDataCallback({key: 'ds:${key}', hash: '1', data:${json}, sideChannel: {}});</script>`;
}

export function createRecordBlock({
  packageName,
  version = null,
  updatedAt = Date.UTC(2027, 0, 5),
  releaseNotesHtml = null,
  isSparse = false,
  key = 5,
  descriptionLength = 100,
}) {
  const record = Array(isSparse ? SPARSE_START_INDEX : 155).fill(null);
  record[68] = ['Developer', [null, null, null, null, [null, null, '/store/apps/dev?id=1']]];
  record[72] = Array.from({ length: descriptionLength / 50 }, () => [null, 'x'.repeat(40)]);
  record[77] = [packageName];
  const lateFields = {
    140: [version === null ? null : [[version]], [[[36]]]],
    144: releaseNotesHtml && [null, [null, releaseNotesHtml]],
    145: [['Jan 5, 2027', [updatedAt / 1000, 0]]],
  };
  if (isSparse) {
    const entries = Object.entries(lateFields).map(([index, value]) => [Number(index) + 1, value]);
    record.push(Object.fromEntries(entries));
  } else {
    Object.assign(record, lateFields);
  }
  return createDataBlock(key, [null, [null, null, record]]);
}

/** Reviews carry the version that their author had installed. */
function createReviewsBlock(key, reviewCount) {
  const createReview = (_, index) => [`id-${index}`, ['Author'], 5, 'x'.repeat(400), '99.1.0'];
  return createDataBlock(key, [Array.from({ length: reviewCount }, createReview)]);
}

/**
 * A listing page in the store's layout. `listing` holds the options of `createRecordBlock`. With
 * `isFullSize` the page has a real one's proportions: 1.2 MB, with a 14 KB record near the end.
 */
export function createStorePage({ isFullSize = false, ...listing }) {
  const reviewCount = isFullSize ? 100 : 2;
  return [
    '<!doctype html><html><body>',
    '<div class="filler"><span>xxxxxxxxxxxxxxxxxx</span></div>'.repeat(isFullSize ? 19_000 : 1),
    createReviewsBlock(3, reviewCount),
    createRecordBlock({ descriptionLength: isFullSize ? 14_000 : 100, ...listing }),
    createDataBlock(9, [`/store/apps/details?id=${listing.packageName}`]),
    createReviewsBlock(8, reviewCount),
    '</body></html>',
  ].join('');
}
