# This file has not been built by the project's own checks. They test the package that it installs.
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run package -- --pack-destination /tmp

FROM node:22-bookworm-slim
COPY --from=build /tmp/turnout-*.tgz /tmp/
RUN npm install --global /tmp/turnout-*.tgz && npm cache clean --force \
  && install -d -o node -g node -m 700 /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data NODE_ENV=production
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/v1/health').then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["turnout"]
CMD ["serve"]
