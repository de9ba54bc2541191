import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { createOrgWithGroup, sendMessage } from './support/chat.js';
import { createUser } from './support/clients.js';
import { createImage, requestUpload, uploadFile, uploadPhoto } from './support/media.js';
import { createOrgWithMembers, updateMembership } from './support/orgs.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function createGeotaggedPhoto() {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' };
  return createImage().withMetadata({ orientation: 6 }).withExifMerge({ IFD3: gpsTags }).toBuffer();
}

describe('POST /files', () => {
  it('keeps a Chinese file name and the bytes', async () => {
    const { org, member } = await createOrgWithMembers(server);
    const content = randomBytes(2000);
    const { url, name } = await uploadFile(member, org, { name: '考勤表 三月.pdf', content });

    const { headers, body } = await member.get(url);

    expect(name).toBe('考勤表 三月.pdf');
    expect(contentDisposition.parse(headers['content-disposition']).parameters.filename).toBe(name);
    expect(body).toEqual(content);
  });

  it.each([
    ['random bytes', randomBytes(3_000_000)],
    ['the start of a multipart boundary', Buffer.alloc(3_000_000, '\r\n--')],
  ])('keeps a file of many chunks that hold %s', async (_description, content) => {
    const { org, member } = await createOrgWithMembers(server);
    const { url } = await uploadFile(member, org, { content });

    const { body } = await member.get(url);

    expect(content.equals(body)).toBe(true);
  });

  it('leaves no file after an aborted upload', async () => {
    const { token } = await createUser(server);
    const listFileNames = () => readdir(server.config.MEDIA_DIRECTORY);
    const previousFileNames = await listFileNames();
    const request = http.request(`${server.url}/files`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data; boundary=b',
      },
    });
    request.write(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncontent',
    );
    await expect.poll(listFileNames).not.toEqual(previousFileNames);

    await once(request.destroy(), 'error');

    await expect.poll(listFileNames).toEqual(previousFileNames);
  });

  it('accepts exactly 50 MB', async () => {
    const { org, member } = await createOrgWithMembers(server);

    const { size } = await uploadFile(member, org, { content: Buffer.alloc(52_428_800) });

    expect(size).toBe(52_428_800);
  });

  it('returns 413 past 50 MB and leaves no file', async () => {
    const { org, member } = await createOrgWithMembers(server);
    const previousFileNames = await readdir(server.config.MEDIA_DIRECTORY);

    const response = await requestUpload(member, org, { content: Buffer.alloc(52_428_801) });

    expect(response.body).toMatchObject({ status: 413, code: 'file_too_large' });
    expect(await readdir(server.config.MEDIA_DIRECTORY)).toEqual(previousFileNames);
  });

  it('returns 403 for an org that the caller is not in', async () => {
    const { org } = await createOrgWithMembers(server);

    const response = await requestUpload(await createUser(server), org);

    expect(response.status).toBe(403);
  });

  it('removes the metadata of a photo and applies its orientation', async () => {
    const { org, member } = await createOrgWithMembers(server);
    const photo = await uploadFile(member, org, { content: await createGeotaggedPhoto() });

    const metadata = await sharp((await member.get(photo.url)).body).metadata();

    expect(photo).toMatchObject({ mime: 'image/jpeg', width: 30, height: 40, isPhoto: true });
    expect([metadata.exif, metadata.width]).toEqual([undefined, 30]);
  });

  it('keeps the bytes of an image sent as a file', async () => {
    const { org, member } = await createOrgWithMembers(server);
    const content = await createGeotaggedPhoto();

    const { url } = await uploadFile(member, org, { content, keepOriginal: 'true' });

    expect((await member.get(url)).body).toEqual(content);
  });

  it('makes a thumbnail of at most 720 pixels', async () => {
    const { org, member } = await createOrgWithMembers(server);
    const content = await createImage({ width: 2000, height: 1000 }).toBuffer();
    const { url } = await uploadFile(member, org, { content });

    const { body } = await member.get(`${url}/thumbnail`);

    expect(await sharp(body).metadata()).toMatchObject({ width: 720, height: 360 });
  });
});

describe('GET /files/{mediaId}', () => {
  it.each([
    ['page.html', '<script>alert(1)</script>'],
    ['image.svg', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('serves %s as a download', async (name, content) => {
    const { org, member } = await createOrgWithMembers(server);
    const { url } = await uploadFile(member, org, { name, content });

    const { headers } = await member.get(url);

    expect(headers['content-type']).toBe('application/octet-stream');
    expect(headers['content-disposition']).toMatch(/^attachment/);
  });

  it('serves a byte range', async () => {
    const { org, member } = await createOrgWithMembers(server);
    const { url } = await uploadFile(member, org, { content: '0123456789' });

    const response = await member.get(url).set('Range', 'bytes=2-4');

    expect([response.status, response.body.toString()]).toEqual([206, '234']);
  });

  it('returns 304 for a matching ETag', async () => {
    const { org, member } = await createOrgWithMembers(server);
    const { url } = await uploadFile(member, org);
    const { headers } = await member.get(url);

    const response = await member.get(url).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it('admits participants of a conversation that holds the file, and no other member', async () => {
    const { org, group, admin, member, otherMember } = await createOrgWithGroup(server);
    const attachment = await uploadFile(admin, org);
    await sendMessage(admin, group, { attachment });

    expect((await member.get(attachment.url)).status).toBe(200);
    expect((await otherMember.get(attachment.url)).status).toBe(404);
  });

  it('refuses the uploader after they have left the org', async () => {
    const { org, member } = await createOrgWithMembers(server);
    const { url } = await uploadFile(member, org);
    await updateMembership(server, org, member, { status: 'left' });

    expect((await member.get(url)).status).toBe(404);
  });

  it('shows an avatar to those who share an org with its owner', async () => {
    const { admin, member } = await createOrgWithMembers(server);
    const outsider = await createUser(server);
    const { url } = await uploadPhoto(member, null);
    await member.patch('/me', { avatarUrl: url }).expect(200);

    expect((await admin.get(url)).status).toBe(200);
    expect((await outsider.get(url)).status).toBe(404);
  });
});

describe('delete_unreferenced_media', () => {
  it.each([
    [29, 200],
    [30, 404],
  ])('after %i days an unreferenced upload answers %i', async (dayCount, expectedStatus) => {
    const { org, member } = await createOrgWithMembers(server);
    const { url } = await uploadFile(member, org);
    server.clock.advanceTime(dayCount * DAY_MS);

    await server.runScheduledJob('delete_unreferenced_media');

    expect((await member.get(url)).status).toBe(expectedStatus);
  });

  it('counts the 30 days from the removal of the last reference', async () => {
    const { org, group, admin } = await createOrgWithGroup(server);
    const attachment = await uploadFile(admin, org);
    const { id } = await sendMessage(admin, group, { attachment });
    server.clock.advanceTime(40 * DAY_MS);
    await admin.post(`${group.path}/messages/${id}/recall`).expect(200);

    await server.runScheduledJob('delete_unreferenced_media');

    expect((await admin.get(attachment.url)).status).toBe(200);
  });
});
