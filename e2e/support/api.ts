/** Arranges test data through the HTTP API. */
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {extname} from 'node:path';

import {expect} from '@playwright/test';
import axios from 'axios';

import {signInByEmail} from '../../dev/signInByEmail';
import {E2E_API_PORT} from '../../scripts/environment';
import * as api from '../../src/api/generated';
import {type Client, createClient} from '../../src/api/generated/client';

export const API_BASE_URL = `http://localhost:${E2E_API_PORT}`;

const CONTENT_TYPE_BY_EXTENSION: Record<string, 'video/mp4' | 'image/webp'> = {
  '.mp4': 'video/mp4',
  '.webp': 'image/webp',
};

export interface Member extends api.SessionResponse {
  client: Client;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Tests share a database, so a test that asserts on a feed uses hobbies that no other test uses. */
export async function createMember(...hobbyNames: string[]): Promise<Member> {
  const {token} = await signInByEmail(API_BASE_URL, generateEmail());
  const client = createClient({baseURL: API_BASE_URL, auth: token, throwOnError: true});
  const {data: catalog} = await api.getHobbyCatalog({client});
  const hobbies = catalog.categories.flatMap(category => category.hobbies);
  const hobbyIds = hobbyNames.map(name => hobbies.find(hobby => hobby.name === name)!.id);
  const {data: account} = await api.setHobbies({client, body: {hobbyIds}});
  return {token, account, client};
}

export async function uploadFile({client}: Member, path: string, isLesson = false) {
  const content = await readFile(path);
  const contentType = CONTENT_TYPE_BY_EXTENSION[extname(path)] ?? 'application/octet-stream';
  const {data} = await api.createUploadUrl({
    client,
    body: {contentType, byteSize: content.length, isLesson},
  });
  await axios.put(data.uploadUrl, content, {headers: {'Content-Type': contentType}});
  return {key: data.key};
}

/** Publishes a post in the author's first hobby. */
export async function createPost(author: Member, caption: string, mediaPaths: string[] = []) {
  const {client, account} = author;
  const media = await Promise.all(mediaPaths.map(path => uploadFile(author, path)));
  const {data: post} = await api.createPost({
    client,
    body: {idempotencyKey: randomUUID(), hobbyId: account.hobbies[0].id, caption, media},
  });
  await expect
    .poll(async () => (await api.getPost({client, path: {postId: post.id}})).data.status)
    .toBe('published');
  return post;
}

export async function listOwnPosts({client, account}: Member) {
  const {data: page} = await api.getFeed({client, query: {limit: 50}});
  return page.items.filter(post => post.author.id === account.id);
}

export async function createComment(
  {client}: Member,
  postId: string,
  body: string,
  parentId?: string,
) {
  const {data: comment} = await api.createComment({
    client,
    path: {postId},
    body: {idempotencyKey: randomUUID(), body, parentId},
  });
  return comment;
}

export function followMember(follower: Member, followee: Member) {
  return api.followUser({client: follower.client, path: {userId: followee.account.id}});
}

export async function createModerator() {
  const moderator = await createMember('Collage');
  await runCommand('set-role', moderator.account.email, 'moderator');
  return moderator;
}

/** Runs an operator's `flask` command on the test database. */
export async function runCommand(...commandArguments: string[]) {
  await axios.post(`${API_BASE_URL}/dev/commands`, commandArguments);
}
