FROM node:22-bookworm-slim AS build
WORKDIR /partiu
COPY . .
RUN npm ci --workspace server && npm run build && npm ci --workspace server --omit=dev

FROM node:22-bookworm-slim
WORKDIR /partiu
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
# Makes glibc give back the memory that a large photo needed.
ENV MALLOC_MMAP_THRESHOLD_=131072
COPY --from=build /partiu/package.json ./
COPY --from=build /partiu/node_modules node_modules
COPY --from=build /partiu/server server
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "server/dist/main.js"]
