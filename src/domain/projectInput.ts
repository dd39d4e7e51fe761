import { z } from 'zod';
import type { Axis } from './coordinateInput';
import { parseDegrees } from './coordinateInput';
import { formatDegrees } from './coordinates';
import type { Project } from './entities';
import { projectSchema } from './entities';
import { normalizeLine } from './text';
import {
  createInputIssue,
  parseOptionalLine,
  parseOptionalText,
  parseRequiredLine,
} from './textInput';

const fields = projectSchema.shape;
const AXIS_NAMES = { lat: 'latitude', lng: 'longitude' } as const;

/** Blank text becomes null. */
function parseOptionalDegrees(axis: Axis) {
  return z.string().transform((text, context) => {
    if (normalizeLine(text) === '') {
      return null;
    }
    const result = parseDegrees(text, axis);
    if ('problem' in result) {
      context.addIssue(
        createInputIssue(
          result.problem === 'format'
            ? 'notACoordinate'
            : `${AXIS_NAMES[axis]}Hemisphere`,
        ),
      );
      return z.NEVER;
    }
    if (!fields[axis].safeParse(result.degrees).success) {
      context.addIssue(createInputIssue(`${AXIS_NAMES[axis]}Range`));
      return z.NEVER;
    }
    return result.degrees;
  });
}

// An object of its own, because zod skips an object's refinement while any of its fields is invalid.
const coordinatesInputSchema = z
  .object({
    lat: parseOptionalDegrees('lat'),
    lng: parseOptionalDegrees('lng'),
  })
  .superRefine(({ lat, lng }, context) => {
    if ((lat === null) !== (lng === null)) {
      context.addIssue(
        createInputIssue('coordinatePair', [lat === null ? 'lat' : 'lng']),
      );
    }
  });

export const projectInputSchema = z
  .object({
    name: parseRequiredLine(fields.name),
    code: parseOptionalLine(fields.code),
    description: parseOptionalText(fields.description),
    status: fields.status,
    addressText: parseOptionalLine(fields.addressText),
    coordinates: coordinatesInputSchema,
  })
  .transform(({ coordinates, ...otherFields }) => ({
    ...otherFields,
    ...coordinates,
  }));

export type ProjectInput = z.input<typeof projectInputSchema>;
export type ProjectFields = z.output<typeof projectInputSchema>;

function formatOptionalDegrees(degrees: number | null = null): string {
  return degrees === null ? '' : formatDegrees(degrees);
}

/** The form's first values; without `project`, those of a new one. */
export function createProjectInput(project?: Project): ProjectInput {
  return {
    name: project?.name ?? '',
    code: project?.code ?? '',
    description: project?.description ?? '',
    status: project?.status ?? 'active',
    addressText: project?.addressText ?? '',
    coordinates: {
      lat: formatOptionalDegrees(project?.lat),
      lng: formatOptionalDegrees(project?.lng),
    },
  };
}
