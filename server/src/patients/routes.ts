import { ALL_ROLES, defineRoute } from '../http/route';
import { createPageSchema, idParamsSchema } from '../http/schemas';
import { getPatientListVersion, listPatients, listRecentPatients } from './list';
import {
  createPatientSchema,
  patientListItemSchema,
  patientListVersionSchema,
  patientQuerySchema,
  patientSchema,
  updatePatientSchema,
} from './schemas';
import { createPatient, getPatient, updatePatient } from './service';

export const patientRoutes = [
  defineRoute({
    operationId: 'listPatients',
    summary: 'Search patients, ordered by family name and given name',
    method: 'get',
    path: '/patients',
    roles: ALL_ROLES,
    query: patientQuerySchema,
    response: createPageSchema(patientListItemSchema),
    handler: (context, { query }) => listPatients(context, query),
  }),
  defineRoute({
    operationId: 'getPatientListVersion',
    summary: "Get a hash that changes whenever the facility's patient list does",
    method: 'get',
    path: '/facilities/{id}/patient-list-version',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: patientListVersionSchema,
    handler: (context, { params }) => getPatientListVersion(context, params.id),
  }),
  // Must precede /patients/{id}, which would match it.
  defineRoute({
    operationId: 'listRecentPatients',
    summary: 'List the last five patients that the user opened or created',
    method: 'get',
    path: '/patients/recent',
    roles: ALL_ROLES,
    response: createPageSchema(patientListItemSchema),
    handler: listRecentPatients,
  }),
  defineRoute({
    operationId: 'createPatient',
    summary: 'Create a patient',
    method: 'post',
    path: '/patients',
    roles: ['caregiver', 'admin'],
    body: createPatientSchema,
    status: 201,
    response: patientSchema,
    handler: (context, { body }) => createPatient(context, body),
  }),
  defineRoute({
    operationId: 'getPatient',
    summary: 'Get a patient',
    method: 'get',
    path: '/patients/{id}',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: patientSchema,
    handler: (context, { params }) => getPatient(context, params.id),
  }),
  defineRoute({
    operationId: 'updatePatient',
    summary: 'Change fields of a patient',
    method: 'patch',
    path: '/patients/{id}',
    roles: ALL_ROLES,
    params: idParamsSchema,
    body: updatePatientSchema,
    response: patientSchema,
    handler: (context, { params, body }) => updatePatient(context, params.id, body),
  }),
];
