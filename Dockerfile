FROM node:24-slim
ENV NODE_ENV=production
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY domain/package.json domain/
COPY server/package.json server/
RUN npm ci --omit=dev --ignore-scripts --workspace server --workspace domain && npm cache clean --force

COPY domain/src domain/src
COPY server/src server/src

USER node
EXPOSE 3000
CMD ["node", "server/src/main.ts"]
