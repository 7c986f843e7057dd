import { InputError } from "@packages/domain/errors/inputError";
import { MINUTE_MS } from "@packages/domain/time/durations";
import type { Flight } from "@packages/domain/track/flight";
import { pilotInputSchema } from "@packages/domain/tracker/samples";
import { type ServerFlight, serverFlightSchema, type Upload } from "@packages/types/flight";
import { fromUint8Array } from "js-base64";

import { api, ONE_TRY } from "@/api/client";
import { actingAs, type Credentials } from "@/api/credentials";
import { isFinalRefusal, statusOf } from "@/api/refusal";
import { flightRepository } from "@/repositories/flightRepository";
import { type StoredUpload, uploadRepository } from "@/repositories/uploadRepository";
import { flightAsIgc } from "@/store/logbook/flightFiles";
import { keepDownload } from "./flightFiles";

const FLIGHTS_IN_PAGE = 200;

const transfer = (credentials: Credentials) => ({
  ...actingAs(credentials),
  timeout: 3 * MINUTE_MS,
});

const titleLine = (title: string) => title.replace(/[\s\p{Cc}]+/gu, " ").slice(0, 120);

async function send(upload: StoredUpload, flight: Flight | null, credentials: Credentials) {
  if (!flight || flight.origin === "practice")
    throw new InputError("notUploadable", upload.flightId);
  const options = { ...transfer(credentials), ...ONE_TRY };
  const title = titleLine(flight.title);
  const sharing = { title, privacy: upload.privacy, guide: upload.guide === 1 };

  if (upload.serverId) {
    try {
      await api.patch(`/flights/${upload.serverId}`, sharing, options);
      return upload.serverId;
    } catch (error) {
      // Another phone has removed it, so it goes up again.
      if (statusOf(error) !== 404) throw error;
    }
  }

  const samples = await flightRepository.storedSamplesOf(flight.id);
  const body: Upload = {
    ...sharing,
    id: flight.id,
    origin: flight.origin,
    taskId: flight.taskId,
    inputs: samples.filter((sample) => sample.kind !== "fix"),
    igcBase64: fromUint8Array((await flightAsIgc(flight.id)).bytes),
  };
  return serverFlightSchema.parse((await api.post("/flights", body, options)).data).id;
}

/** Uploads the account's waiting flights, and counts those refused. Rejects if any is worth a retry. */
export async function sendUploads(credentials: Credentials): Promise<number> {
  await uploadRepository.claimOwnerless(credentials.userId);
  let refusals = 0;
  let serverFault: unknown;
  for (const { flightId } of await uploadRepository.waiting(credentials.userId)) {
    // The pilot may have changed their mind while earlier flights went up.
    const upload = await uploadRepository.find(flightId);
    if (upload?.state !== "waiting") continue;
    try {
      const flight = await flightRepository.find(flightId);
      await uploadRepository.markUploaded(upload, await send(upload, flight, credentials));
      await uploadRepository.markTitleSent(flightId, flight?.title ?? "");
      await flightRepository.markUploaded(flightId);
    } catch (error) {
      if (error instanceof InputError || isFinalRefusal(statusOf(error))) {
        await uploadRepository.markRefused(flightId);
        refusals++;
        // One flight that the server fails on must not hold back the rest.
      } else if (statusOf(error) === 500) serverFault = error;
      else throw error;
    }
  }
  if (serverFault) throw serverFault;
  return refusals;
}

/** The title alone, since another phone may have changed the privacy. */
export async function sendTitles(credentials: Credentials): Promise<void> {
  const options = { ...actingAs(credentials), ...ONE_TRY };
  for (const { flightId, serverId, title } of await uploadRepository.renamed(credentials.userId)) {
    await api.patch(`/flights/${serverId}`, { title: titleLine(title) }, options).catch((error) => {
      if (statusOf(error) !== 404 && !isFinalRefusal(statusOf(error))) throw error;
    });
    await uploadRepository.markTitleSent(flightId, title);
  }
}

export async function removeUpload({ flightId, serverId }: StoredUpload): Promise<void> {
  await api.delete(`/flights/${serverId ?? flightId}`).catch((error) => {
    if (statusOf(error) !== 404) throw error;
  });
  await uploadRepository.skip(flightId);
}

async function download(flight: ServerFlight, credentials: Credentials): Promise<void> {
  const options = transfer(credentials);
  const [igc, inputs] = await Promise.all([
    api.get(`/flights/${flight.id}/igc`, { ...options, responseType: "arraybuffer" }),
    api.get(`/flights/${flight.id}/inputs`, options),
  ]);
  const ownInputs = pilotInputSchema.array().parse(inputs.data);
  await keepDownload(flight, new Uint8Array(igc.data), ownInputs);
  await uploadRepository.markDownloaded(flight, credentials.userId);
}

/** Fetches the account's flights that this phone lacks, and counts them. */
export async function downloadFlights(credentials: Credentials): Promise<number> {
  let added = 0;
  for (let offset = 0; ; offset += FLIGHTS_IN_PAGE) {
    const params = { offset, limit: FLIGHTS_IN_PAGE };
    const { data } = await api.get("/flights", { ...actingAs(credentials), params });
    const page = serverFlightSchema.array().parse(data);
    for (const flight of page) {
      if (await uploadRepository.has(flight.id)) continue;
      await download(flight, credentials);
      added++;
    }
    if (page.length < FLIGHTS_IN_PAGE) return added;
  }
}
