/** The most charts in one download: few enough to arrive within the app's timeout on a poor connection. */
export const CHART_DOWNLOAD_BATCH_SIZE = 20;
