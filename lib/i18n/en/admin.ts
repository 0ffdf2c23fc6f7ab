export const admin = {
  stats: { facilities: 'Facilities', clinicians: 'Clinicians', openQueues: 'Queues open' },
  openQueueRatio: '%{openCount} of %{count}',
  careDelivery: 'Care delivery',
  organization: 'Organization',
  coverageNow: 'Coverage right now',
  noDefaultQueue: 'No default queue',
  statusUnknown: 'Unknown',
  noFacilitiesTitle: 'No facilities yet',
  noFacilitiesMessage: 'Contact Tendline support to set up your first facility.',
};
